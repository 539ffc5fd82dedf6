import type { Settings } from '@mbt/domain';
import { create } from 'zustand';
import { profile, refreshProfile } from './profile';

export const useSettings = create<Settings>(() => profile.store.getState().settings);
profile.store.subscribe(({ settings }) => useSettings.setState(settings));

/** Resolves once the change is stored on the device. It reaches the server when it can. */
export const changeSettings = (patch: Partial<Settings>): Promise<void> =>
  profile.changeSettings(patch).finally(refreshProfile);
