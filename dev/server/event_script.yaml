# Each step waits `delaySec`, then sends `event`. Without `recordId`, the app refetches any open record's data.
- delaySec: 3
  event: { type: record.shared }
- delaySec: 3
  event: { type: comment.created }
- delaySec: 0
  event: { type: notification.created }
- delaySec: 3
  event: { type: points.changed }
- delaySec: 3
  event: { type: evaluation.created }
