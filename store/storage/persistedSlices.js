import { z } from 'zod';
import { databaseChanged } from '../account/slice.js';
import { drawsRestored, selectDraws } from '../draws/slice.js';
import { settingsRestored, settingsSchema, selectSettings } from '../settings.js';
import { getDeviceKey } from './keys.js';
import { writeFailed } from './slice.js';

// Draws are validated when they are received. Validating years of them again would slow down every start-up.
const storedDrawsSchema = z.custom((value) => Array.isArray(value) && value.every((draw) => draw?.id));

/** Device-wide state that is read at start-up and written whenever it changes. */
const PERSISTED_SLICES = [
  { name: 'settings', schema: settingsSchema, selectValue: selectSettings, createAction: settingsRestored },
  { name: 'draws', schema: storedDrawsSchema, selectValue: selectDraws, createAction: drawsRestored },
];

export function restorePersistedSlices() {
  return (dispatch, _getState, { jsonStorage }) =>
    Promise.all(
      PERSISTED_SLICES.map(async ({ name, schema, createAction }) => {
        const { success, data } = schema.safeParse(await jsonStorage.readValue(getDeviceKey(name)));
        if (success) dispatch(createAction(data));
      }),
    );
}

export function addPersistenceListeners(startListening) {
  for (const { name, selectValue, createAction } of PERSISTED_SLICES) {
    let hasWriteFailed = false;

    function needsWrite(action, state, previousState) {
      // A commit shows that storage accepts writes again.
      if (databaseChanged.match(action)) return hasWriteFailed;
      return !createAction.match(action) && selectValue(state) !== selectValue(previousState);
    }

    async function writeSlice(_action, { dispatch, getState, extra: { jsonStorage } }) {
      hasWriteFailed = false;
      try {
        await jsonStorage.writeValue(getDeviceKey(name), selectValue(getState()));
      } catch {
        hasWriteFailed = true;
        dispatch(writeFailed());
      }
    }

    startListening({ predicate: needsWrite, effect: writeSlice });
  }
}
