/* eslint-disable @typescript-eslint/no-require-imports -- Each entry uses APIs that only its own platform has, so only one may be evaluated. */
import '@expo/metro-runtime';

if (process.env.EXPO_OS === 'web') require('./browser/entry');
else require('./phone-entry');
