declare module '*.css';

// The package's default export logs an error in a browser and shows "0%" on mount.
declare module 'react-native-progress/Circle' {
  export const ProgressCircle: import('react').ComponentType<
    import('react-native-progress').CirclePropTypes
  >;
}
