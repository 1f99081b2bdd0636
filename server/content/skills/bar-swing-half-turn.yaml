name: Swing half turn
japaneseName: 懸垂振動ひねり
japaneseReading: けんすいしんどうひねり
taskGroup: hanging-swings
position: 3
stage: secondary
preparatorySkillIds: [bar-long-hang-swing]
explanation: >-
  A half turn lets you change direction without leaving the bar. Swing forwards with your legs
  together. As you rise, turn your toes to one side and let your hips and shoulders follow. Near the
  top, where you feel lightest, let go with one hand and turn round the other arm, like a door on
  its hinge. Keep that arm straight and its grip tight. Catch the bar again on the far side of your
  holding hand, and swing down facing the other way. Your palms now face opposite ways, which is
  called mixed grip.
keyPoints:
  - text: Start the turn with your toes as you swing up.
    keyframe: toes lead
  - text: At the top, turn round one straight arm.
    keyframe: turn
  - text: Catch the bar with your free hand straight away.
    keyframe: regrasp
  - text: Stay long and swing on, facing the other way.
    keyframe: swing away
feelCues: ['Toes, hips, hand', My arm is a hinge, Turn while I float]
commonMistakes:
  - symptom: You are already swinging down before your free hand finds the bar.
    correction: Begin turning your toes earlier, and watch the place you want to catch.
    remedialSkillId: bar-long-hang-swing
  - symptom: Your legs fly apart and you wobble from side to side.
    correction: Squeeze your ankles together and try the turn from a much smaller swing.
    remedialSkillId: bar-monkey-hang
safetyNote: Learn the hand change in a still hang with your coach first, and always turn towards the hand that holds on. After the turn, drop onto a thick mat at the top of your next back swing.
requiresInstructor: true
quiz:
  - prompt: Which part of you starts the half turn?
    options: [Your toes, Your head, Your elbows]
    correctIndex: 0
    reason: The twist travels up from your feet to your shoulders.
  - prompt: Where in the swing does one hand let go?
    options: [At the very bottom, Near the front peak, Halfway up the back swing]
    correctIndex: 1
    reason: One hand can hold you there because you feel so light.
  - prompt: What does your holding arm do?
    options: [Bends to pull you up, Slides along, Stays straight]
    correctIndex: 2
    reason: A straight arm gives you a steady line to turn round.
  - prompt: When should both hands be on the bar again?
    options: [After one more full swing, As the down swing begins, Just after the bottom]
    correctIndex: 1
    reason: The pull is strongest at the bottom, so you need two hands by then.
  - prompt: How are your legs during the turn?
    options: [Long and together, Wide apart, Tucked to your chest]
    correctIndex: 0
    reason: A narrow body turns quickly and does not wobble.
