import type { Profile } from '@eqt/core/api/accounts';
import type { Units } from '@eqt/core/api/common';
import { createContext, useContext } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('This screen needs a signed-in athlete.');
  return profile;
}

export const useUnits = (): Units => useProfile().units;
