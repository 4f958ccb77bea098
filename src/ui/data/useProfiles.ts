import type { UseQueryResult } from '@tanstack/react-query';

import type { Profile } from '../../core/profiles/Profile';
import { listProfiles } from '../../core/profiles/profileStorage';
import { useToolkit } from '../AppRuntime';
import { useStoredData } from './useStoredData';

export function useProfiles(): UseQueryResult<Profile[]> {
  const toolkit = useToolkit();
  return useStoredData(['profiles'], () => listProfiles(toolkit));
}
