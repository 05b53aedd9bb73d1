import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createIosServices} from './src/services/iosServices';

const services = createIosServices();

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {services}),
);
