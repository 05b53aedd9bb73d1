import {createMemoryPreferenceStorage} from '../../../dev/fakes/memoryPreferenceStorage';
import {loadPreferences, updatePreferences} from './preferenceStorage';

describe('updatePreferences', () => {
  it('stores both of two overlapping changes', async () => {
    const storage = createMemoryPreferenceStorage();

    await Promise.all([
      updatePreferences(storage, {isAppLockEnabled: true}),
      updatePreferences(storage, {theme: 'dark'}),
    ]);

    expect(await loadPreferences(storage)).toMatchObject({
      isAppLockEnabled: true,
      theme: 'dark',
    });
  });
});
