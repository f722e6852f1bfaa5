import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, networkReconnected } from '../network.js';
import { appStarted } from '../startup.js';
import { refreshUser } from './thunks.js';

/** Picks up changes that the server or another device has made to the user. */
export function addSessionListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, networkReconnected),
    effect: (_action, { dispatch }) => dispatch(refreshUser()),
  });
}
