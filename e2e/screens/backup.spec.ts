import {gzipSync} from 'node:zlib';
import type {Page} from '@playwright/test';
import {createBackupIdentity} from '../../src/domain/backup/backupFile';
import version2Document from '../../test/fixtures/backupVersion2.json';
import {captureState} from '../captureState';
import {openTab, pressButton, pressButtons} from '../preview';

type Step = (page: Page) => Promise<unknown>;

const VALID_BYTES = [...gzipSync(JSON.stringify(version2Document))];
const FILE_NAMES = (
  [
    ['auto', '2027-01-20T07:42Z'],
    ['auto', '2027-01-19T08:05Z'],
    ['manual', '2026-12-28T21:30Z'],
  ] as const
).map(
  ([kind, time]) =>
    createBackupIdentity(kind, 'otherphone', Date.parse(time)).fileName,
);

/** Each test has its own browser profile, and so its own iCloud directory. */
function seedBackups(bytes = VALID_BYTES): Step {
  return page =>
    page.evaluate(
      async ({fileNames, content}) => {
        const accountId = localStorage.getItem('iCloudAccountId');
        for (const fileName of fileNames) {
          await fetch(`/backups/icloud-${accountId}/${fileName}`, {
            method: 'PUT',
            body: new Uint8Array(content),
          });
        }
      },
      {fileNames: FILE_NAMES, content: bytes},
    );
}

function waitForText(text: string): Step {
  return page => page.getByText(text).last().waitFor({timeout: 45_000});
}

async function openBackupScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^iCloud backup/);
}

function captureSteps(
  name: string,
  parameters: Record<string, string>,
  steps: Step[],
  {isDense = false} = {},
) {
  captureState(`backup-${name}`, {
    parameters: {tier: 'tier1', ...parameters},
    isDense,
    async reachState(page) {
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  });
}

const RESTORE_BUTTON = 'Restore backup from Yesterday, 07:42';
const LIST_STEPS = [seedBackups(), openBackupScreen];
const BACKUP_STEPS = [...LIST_STEPS, pressButtons('Back up now')];
const LOAD_STEPS = [...LIST_STEPS, pressButtons(RESTORE_BUTTON)];
const RESTORE_STEPS = [...LOAD_STEPS, pressButtons('Replace and restore')];

captureSteps('locked', {tier: 'free'}, [openBackupScreen]);
captureSteps('empty', {}, [openBackupScreen, waitForText('No backups yet')]);
captureSteps('loading', {fault: 'iCloudTimeout'}, [openBackupScreen]);
captureSteps(
  'list',
  {tier: 'tier2'},
  [...LIST_STEPS, waitForText('Safe in your iCloud')],
  {isDense: true},
);
captureSteps('progress', {fault: 'iCloudSlow'}, [
  ...BACKUP_STEPS,
  waitForText('Your backups'),
]);
captureSteps('not-uploaded', {fault: 'iCloudNotUploaded,iCloudNotDownloaded'}, [
  ...BACKUP_STEPS,
  waitForText('Waiting to upload'),
]);
captureSteps('icloud-full', {fault: 'iCloudFull'}, [
  ...BACKUP_STEPS,
  waitForText('iCloud is full'),
]);
captureSteps('signed-out', {fault: 'iCloudSignedOut'}, [openBackupScreen]);
captureSteps('timeout', {fault: 'iCloudTimeout'}, [
  openBackupScreen,
  waitForText('taking too long'),
]);
captureSteps('offline', {fault: 'offline'}, BACKUP_STEPS);
captureSteps('automatic-failed', {tier: 'tier2', fault: 'offline'}, [
  openBackupScreen,
  waitForText('didn’t finish'),
]);
captureSteps('delete', {}, [...LIST_STEPS, pressButtons(/^Delete backup/)]);

captureSteps(
  'restore-loading',
  {fault: 'iCloudSlow,iCloudNotDownloaded'},
  LOAD_STEPS,
);
captureSteps(
  'restore-confirmation',
  {},
  [...LOAD_STEPS, waitForText('Restore this backup?')],
  {isDense: true},
);
captureSteps('restore-refused', {}, [
  seedBackups(VALID_BYTES.slice(0, 300)),
  openBackupScreen,
  pressButtons(RESTORE_BUTTON),
  waitForText('incomplete'),
]);
captureSteps('restored', {}, [
  ...RESTORE_STEPS,
  waitForText('Backup restored'),
]);
captureSteps('undo', {}, [
  ...RESTORE_STEPS,
  pressButtons('Undo restore'),
  waitForText('Undo the restore?'),
]);

captureSteps('onboarding-purchases', {scenario: 'empty', tier: 'free'}, [
  pressButtons('Restore'),
]);
captureSteps('onboarding-no-purchase', {scenario: 'empty', tier: 'free'}, [
  pressButtons('Restore', 'Restore purchases'),
]);
captureSteps(
  'onboarding-offline',
  {scenario: 'empty', tier: 'free', fault: 'offline'},
  [pressButtons('Restore', 'Restore purchases')],
);
captureSteps('onboarding-empty', {scenario: 'empty'}, [
  pressButtons('Restore'),
]);
captureSteps('onboarding-list', {scenario: 'empty'}, [
  seedBackups(),
  pressButtons('Restore'),
]);
captureSteps('onboarding-confirmation', {scenario: 'empty'}, [
  seedBackups(),
  pressButtons('Restore', RESTORE_BUTTON),
  waitForText('Restore this backup?'),
]);
