import { SAMPLE_CARDS } from '../memberCards.js';

export default async function seedMemberCards({ api }) {
  const updatedAt = new Date().toISOString();
  await api.post('/sync', { memberCards: SAMPLE_CARDS.map((card) => ({ ...card, updatedAt })) });
}
