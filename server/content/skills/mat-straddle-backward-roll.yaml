name: Straddle backward roll
japaneseName: 開脚後転
japaneseReading: かいきゃくこうてん
taskGroup: backward-rolls
position: 2
stage: elementary-3-4
preparatorySkillIds: [mat-backward-roll, mat-pike-rock-and-roll, mat-frog-stand]
explanation: >-
  This roll starts small and ends wide. Sit back from a squat with your palms ready by your ears.
  While your back is rolling, stretch your knees, and as your legs pass over your face, open them
  into a big V. Put your feet down out to the sides, almost level with your hands. Wide feet keep
  your hips low, so they are easier to lift. Press until your elbows are straight, then raise your
  chest and stand with your legs apart.
keyPoints:
  - text: Sit back with your hands ready beside your ears.
    keyframe: sit back
  - text: Have your knees straight by the time your palms land.
    keyframe: hands plant
  - text: Open your legs wide as they pass your head.
    keyframe: hips over
  - text: Land your feet wide of your hands and press.
    keyframe: push
  - text: Lift your chest to stand in a straddle.
    keyframe: finish
feelCues: ['Small ball, big V', Toes hunt for the mat, Press and peek forward]
commonMistakes:
  - symptom: Your legs are still bent when your feet land.
    correction: Stretch your knees earlier, while you can still see them above you.
    remedialSkillId: mat-pike-rock-and-roll
  - symptom: Your feet land far behind you and your head stays down.
    correction: Fold more at the hips so your feet come close, and press with your whole palms.
    remedialSkillId: mat-backward-roll
safetyNote: Check that there is room for both legs to swing out, and press early so that your neck is not squashed.
requiresInstructor: true
quiz:
  - prompt: When do your legs make the V?
    options: [As they pass your head, While you are still squatting, After you land]
    correctIndex: 0
    reason: By then your hips are rising and the roll will not stall.
  - prompt: Where do your feet land?
    options: [Between your hands, Wide of your hands, Far behind your head]
    correctIndex: 1
    reason: Feet that are wide and near are easy to stand up on.
  - prompt: When should your knees be straight?
    options: [Only at the very end, Before you sit, As your palms land]
    correctIndex: 2
    reason: Stretching early swings your feet over and helps your hips follow.
  - prompt: What lifts your head off the mat?
    options: [A flick of your neck, A press of your arms, A kick of your legs]
    correctIndex: 1
    reason: Straightening your elbows raises your shoulders and your head with them.
  - prompt: Why does a wide straddle help?
    options: [Your hips stay lower, You do not need hands, It slows the roll]
    correctIndex: 0
    reason: Lower hips mean less lifting for your arms.
