import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createDirectoryBackupStorage} from '../../src/services/backup/iosDirectoryBackupStorage';
import {createIosServices} from '../../src/services/iosServices';
import type {Services} from '../../src/services/services';
import {createFakeBilling} from '../fakes/fakeBilling';

/** Replaces the two services that need an Apple developer account. */
const services: Services = {
  ...createIosServices(),
  billing: createFakeBilling(new Set(), 'free'),
  backupStorage: createDirectoryBackupStorage(
    `${DocumentDirectoryPath}/Backups`,
  ),
};

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {services}),
);
