import { createCodedError } from '../createCodedError.js';
import { deleteRecord, saveRecords } from '../records/thunks.js';
import { selectMemberCards } from './selectors.js';

/** Adds a card at the end of the list. A `card` that has an `id` and a `sortOrder` is replaced, or restored. */
export function saveMemberCard(card) {
  return async (dispatch, getState, { services }) => {
    const cards = selectMemberCards(getState());
    const isDuplicate = cards.some(
      ({ id, storeName, cardNumber }) =>
        id !== card.id && storeName === card.storeName && cardNumber === card.cardNumber,
    );
    if (isDuplicate) throw createCodedError('CARD_DUPLICATE', 'another card has this storeName and cardNumber');
    const sortOrder = (cards.at(-1)?.sortOrder ?? -1) + 1;
    await dispatch(saveRecords('memberCards', [{ id: services.crypto.randomUUID(), sortOrder, ...card }]));
  };
}

export function deleteMemberCard(id) {
  return deleteRecord('memberCards', id);
}

export function reorderMemberCards(orderedCards) {
  return saveRecords(
    'memberCards',
    orderedCards.map((card, sortOrder) => ({ ...card, sortOrder })),
  );
}

export function setWidgetCard(id) {
  return saveRecords('preferences', [{ id: 'widgetCardId', value: id }]);
}
