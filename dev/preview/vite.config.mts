import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';
import {createBackupRoutePlugin} from './backupRoutePlugin.mts';
import {createWorkletsPlugin} from './workletsPlugin.mts';

/** `.web.js` selects the web builds that libraries ship themselves. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];
const GLOBALS = {__DEV__: 'true', global: 'globalThis'};
const BACKUP_DIRECTORY = path.join(import.meta.dirname, '../../build/backups');

const printUrlsPlugin: Plugin = {
  name: 'print-urls',
  configureServer(server) {
    server.printUrls = () => {
      const url = server.resolvedUrls?.local[0];
      server.config.logger.info(
        `  Fresh install: ${url}\n  Demo data:     ${url}?scenario=demo`,
      );
    };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    createWorkletsPlugin(),
    react(),
    createBackupRoutePlugin(BACKUP_DIRECTORY),
    printUrlsPlugin,
  ],
  define: GLOBALS,
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: {extensions: EXTENSIONS},
      transform: {define: GLOBALS},
      moduleTypes: {'.js': 'jsx'},
    },
  },
  server: {host: '127.0.0.1'},
});
