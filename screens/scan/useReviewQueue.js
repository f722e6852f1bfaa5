import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';

/** Queues the reads that need the user's decision. A review's `photo` is deleted when the review leaves the queue. */
export function useReviewQueue() {
  const { photos } = useServices();
  const [reviews, setReviews] = useState([]);
  const nextKeyRef = useRef(0);

  function assignKey(review) {
    nextKeyRef.current += 1;
    return { ...review, key: nextKeyRef.current };
  }

  function deleteReviewPhoto({ photo }) {
    if (photo) photos.deletePhoto(photo);
  }

  const deleteRemainingPhotos = useEffectEvent(() => reviews.forEach(deleteReviewPhoto));
  useEffect(() => () => deleteRemainingPhotos(), []);

  return {
    reviews,

    addReview(review) {
      const addedReview = assignKey(review);
      setReviews((current) => [...current, addedReview]);
    },

    /** Moves `review` to its next step, keeping its photo and position. */
    updateReview(review, changes) {
      const updatedReview = assignKey({ ...review, ...changes });
      setReviews((current) => current.map((other) => (other === review ? updatedReview : other)));
    },

    removeReview(review) {
      setReviews((current) => current.filter((other) => other !== review));
      deleteReviewPhoto(review);
    },
  };
}
