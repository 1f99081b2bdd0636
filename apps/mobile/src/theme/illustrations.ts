/** Sequence pictures that ship with the app, for screens that appear before the curriculum loads. */
export const illustrations = {
  cartwheel: require('../../assets/illustrations/cartwheel.webp'),
  handspring: require('../../assets/illustrations/handspring.webp'),
  pullover: require('../../assets/illustrations/pullover.webp'),
  roll: require('../../assets/illustrations/roll.webp'),
  vault: require('../../assets/illustrations/vault.webp'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof illustrations;
