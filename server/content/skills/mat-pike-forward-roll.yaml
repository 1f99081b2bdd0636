name: Pike forward roll
japaneseName: 伸膝前転
japaneseReading: しんしつぜんてん
taskGroup: forward-rolls
position: 8
stage: secondary
preparatorySkillIds: [mat-incline-pike-forward-roll]
explanation: >-
  Standing up with locked knees on a flat mat is all about timing. Start a big roll and keep your
  legs far from your chest as they pass over you. That open shape leaves room for a fast fold.
  When your heels touch, snap your chest down to your knees and drive your hands into the mat
  beside your thighs. The speed of your legs moves into your upper body and pulls you forward.
  Push right to your fingertips, and unfold only when you are balanced.
keyPoints:
  - text: Keep your legs far from your chest as you roll.
    keyframe: legs together
  - text: Snap into a fold as your heels touch.
    keyframe: heels land
  - text: Drive the mat away beside your thighs.
    keyframe: push
  - text: Push to your fingertips and stay low over your legs.
    keyframe: stay folded
feelCues: ['Open, then snap shut', Shove the mat behind me, Chest chases my toes]
commonMistakes:
  - symptom: You are folded tight from the start and run out of speed.
    correction: Send your toes up towards the ceiling first, and save the fold for the landing.
    remedialSkillId: mat-candlestick
  - symptom: Your hands land behind your hips and you cannot lift off.
    correction: Reach further along your legs, almost to your knees, before you push.
    remedialSkillId: mat-incline-pike-forward-roll
safetyNote: Stretch the backs of your legs beforehand, and place your heels down without slamming them.
requiresInstructor: true
quiz:
  - prompt: Where are your legs in the middle of the roll?
    options: [Close to your nose, Far from your chest, Spread out to the sides]
    correctIndex: 1
    reason: An open shape leaves room to fold quickly later.
  - prompt: When do you snap into the fold?
    options: [As your heels touch, As your head tucks under, After you stop]
    correctIndex: 0
    reason: Folding right then turns leg speed into lift.
  - prompt: Where is the best place to push?
    options: [Behind your hips, By your ankles, Beside your thighs]
    correctIndex: 2
    reason: There your hands can push for the longest time.
  - prompt: When do you lift your chest?
    options: [While your hands push, Once you balance, As your heels land]
    correctIndex: 1
    reason: Staying low keeps your weight moving towards your feet.
  - prompt: What do your knees do as you get up?
    options: ['Bend, then straighten', Move apart, Stay locked]
    correctIndex: 2
    reason: The fold and the push do the work that bent knees usually do.
