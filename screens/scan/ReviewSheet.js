import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { FormSheet } from '../../components/FormSheet.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII } from '../../constants/layout.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { useIsTallWindow } from '../../hooks/useIsTallWindow.js';
import { ConfirmationForm } from './ConfirmationForm.js';
import { SimilarInvoiceChoice } from './SimilarInvoiceChoice.js';
import { UnreadablePhotoOptions } from './UnreadablePhotoOptions.js';

/**
 * Shows the first review of the queue. Closing the sheet skips that review.
 *
 * @param onConfirm Receives a confirmed draft, which may still resemble a stored invoice.
 * @param onSave Receives a draft that needs no further check.
 */
export function ReviewSheet({ reviewQueue: { reviews, updateReview, removeReview }, onConfirm, onSave }) {
  const { t } = useTranslation('scan');
  const photoHeight = useIsTallWindow() ? 200 : 116;
  const [review, ...laterReviews] = reviews;
  const skipReview = useDoubleTapGuard(() => removeReview(review));
  const submitDraft = useDoubleTapGuard((onSubmit, finalDraft) => {
    removeReview(review);
    onSubmit(finalDraft);
  });
  if (!review) return null;

  const { key, type, draft, photo, similarInvoice } = review;
  const title = t(`review.${type}.title`);

  return (
    <FormSheet
      isVisible
      title={laterReviews.length > 0 ? t('review.titleWithQueue', { title, count: laterReviews.length }) : title}
      onClose={skipReview}
    >
      {photo?.uri && (
        <Image
          source={{ uri: photo.uri }}
          alt={t('review.photo')}
          resizeMode="contain"
          style={[styles.photo, { height: photoHeight }]}
        />
      )}
      {type === 'uncertain' && (
        <ConfirmationForm
          key={key}
          draft={draft}
          onSubmit={(confirmedDraft) => submitDraft(onConfirm, confirmedDraft)}
        />
      )}
      {type === 'similar' && (
        <SimilarInvoiceChoice
          draft={draft}
          similarInvoice={similarInvoice}
          onChoose={(number) => submitDraft(onSave, { ...draft, number })}
        />
      )}
      {type === 'unreadable' && (
        <UnreadablePhotoOptions
          key={key}
          photo={photo}
          onRecognized={(serverDraft) => updateReview(review, { type: 'uncertain', draft: serverDraft })}
          onClose={skipReview}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADII.group, backgroundColor: FIXED_COLORS.black },
});
