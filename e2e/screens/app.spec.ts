import {captureState} from '../captureState';

captureState('startup-error', {parameters: {fault: 'databaseOpen'}});
captureState('startup-database-too-new', {
  parameters: {fault: 'databaseTooNew'},
});
captureState('render-error', {parameters: {fault: 'renderError'}});
