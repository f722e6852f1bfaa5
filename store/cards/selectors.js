import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import { selectRecord, selectRecords } from '../records/slice.js';

// Two offline devices can assign the same `sortOrder`; the ID gives both the same order.
export const selectMemberCards = createSelector([(state) => selectRecords(state, 'memberCards')], (cards) =>
  sortBy(cards, ['sortOrder', 'id']),
);

export function selectMemberCard(state, id) {
  return selectRecord(state, 'memberCards', id);
}

/** The card chosen for the home-screen widget, or else the first one. Undefined without cards. */
export function selectWidgetCard(state) {
  const chosenId = selectRecord(state, 'preferences', 'widgetCardId')?.value;
  return selectMemberCard(state, chosenId) ?? selectMemberCards(state)[0];
}
