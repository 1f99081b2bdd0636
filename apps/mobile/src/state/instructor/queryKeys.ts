/** Outside the `dashboard` resource, so that saving an evaluation does not refetch the queue. */
export const REVIEW_QUEUE_KEY = ['records', 'reviewQueue'] as const;
