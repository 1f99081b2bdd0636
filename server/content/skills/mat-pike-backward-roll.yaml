name: Pike backward roll
japaneseName: 伸膝後転
japaneseReading: しんしつこうてん
taskGroup: backward-rolls
position: 3
stage: elementary-5-6
preparatorySkillIds: [mat-straddle-backward-roll, mat-pike-rock-and-roll]
explanation: >-
  Your knees stay locked from the first moment to the last. Stand tall, bow deeply and let your
  hips drift backwards. Reach your hands down beside your legs so that they catch you before your
  bottom lands. Then roll back, move your hands quickly to your ears and swing your toes over your
  face. Push as your feet come down, and try to land them near your hands. The closer they are,
  the more easily your hips rise over them.
keyPoints:
  - text: Bow deeply before you start to sit.
    keyframe: fold
  - text: Catch your weight on your hands beside your legs.
    keyframe: hands cushion
  - text: Whisk your hands to your ears as your legs swing over.
    keyframe: hands plant
  - text: Push your hips up and land your toes near your hands.
    keyframe: push
  - text: Straighten your arms, then unfold to stand.
    keyframe: hips high
feelCues: ['Bow, catch, swing, push', Hands work twice, A hook lifts my hips]
commonMistakes:
  - symptom: You drop onto your bottom with a bump.
    correction: Keep your chest close to your thighs on the way down and let your hands arrive first.
    remedialSkillId: mat-pike-rock-and-roll
  - symptom: Your feet slide away and you end up in a plank.
    correction: Start pushing before your toes land, and pull them in towards your hands.
    remedialSkillId: mat-straddle-backward-roll
safetyNote: >-
  Point your fingers towards your toes when you catch yourself, so that your elbows can bend
  safely. Get both palms down by your ears before any weight reaches your neck.
requiresInstructor: true
quiz:
  - prompt: What do you do before you sit back?
    options: [Bend your knees, Lean your head back, Fold forward]
    correctIndex: 2
    reason: A deep fold keeps the drop slow and short.
  - prompt: What touches down first as you sit?
    options: [Your hands, Your bottom, Your back]
    correctIndex: 0
    reason: They act as cushions for your hips.
  - prompt: Where do your hands go next?
    options: [Around your knees, Beside your ears, Out to the sides]
    correctIndex: 1
    reason: They have a second job, which is pushing you over.
  - prompt: Where should your toes land?
    options: [As far back as possible, Wide apart, Near your hands]
    correctIndex: 2
    reason: Close feet let your hips lift straight above them.
  - prompt: Which way do your fingers point when you catch the sit?
    options: [Towards your toes, Straight behind you, Under your legs]
    correctIndex: 0
    reason: Fingers forward let your arms bend instead of jarring.
