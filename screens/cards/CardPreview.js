import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeCardNumber } from '../../domain/memberCards.js';
import { CardFace } from './CardFace.js';

/** The card as the form of `control` would save it. Encoding is deferred, so that it never delays typing. */
export function CardPreview({ control }) {
  const { t } = useTranslation('cards');
  const values = useDeferredValue(useWatch({ control }));
  const storeName = values.storeName.trim() || t('form.untitled');
  const cardNumber = normalizeCardNumber(values);
  return (
    <CardFace
      card={{ ...values, storeName, cardNumber }}
      placeholder={t(cardNumber ? 'form.incomplete' : 'form.preview')}
    />
  );
}
