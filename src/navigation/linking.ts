import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './routes';

/**
 * `/breathe` and `/ground` are handled by `usePlayerLinks`. The query string is dropped, so that a
 * link from outside the app cannot set route parameters.
 */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['evenkeel://'],
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/[?#].*/, ''), config),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Sessions: 'sessions',
          Insights: 'insights',
          Coping: 'coping',
          Settings: 'settings',
        },
      },
      CheckIn: 'check-in',
      SessionEditor: 'sessions/new',
      Scanner: 'scanner',
      WhatHelps: 'what-helps',
      History: 'history',
      Report: 'report',
      CrisisHelp: 'crisis',
      ToleranceBreak: 'break',
      EmergencyCard: 'emergency-card',
      Triggers: 'settings/triggers',
      Products: 'settings/products',
      Backup: 'backup',
      Restore: 'backup/restore',
      DeleteAll: 'settings/delete-all',
      Tip: 'settings/tip',
      About: 'settings/about',
    },
  },
};
