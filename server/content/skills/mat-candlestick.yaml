name: Candlestick (shoulder stand)
japaneseName: 背支持倒立
japaneseReading: せしじとうりつ
taskGroup: support-and-inversion-drills
position: 1
stage: elementary-1-2
preparatorySkillIds: [mat-rock-and-roll]
explanation: >-
  Your body is the candle and your toes are the flame. Sit with your knees bent, then roll back
  until your hips lift off the mat. Press your elbows down and put your hands on your lower back,
  like a candle holder. Now stretch your legs to the ceiling. Your shoulders and upper arms make a
  wide base, so your neck does not have to carry you. You can see your own legs here, which makes
  it a good place to learn what straight feels like.
keyPoints:
  - text: Roll back with bent knees until your hips rise.
    keyframe: roll back
  - text: Dig your elbows in and prop up your back with your hands.
    keyframe: hands prop
  - text: Stretch your hips and knees so your toes point straight up.
    keyframe: toes up
  - text: Fold your knees again before rolling down.
    keyframe: knees bend
feelCues: [Toes are the flame, Elbows dig in, Hips push forward]
commonMistakes:
  - symptom: Your bottom sinks and your feet hang over your face.
    correction: Roll a little further, then move your hands nearer to your shoulder blades.
    remedialSkillId: mat-rock-and-roll
safetyNote: >-
  Have your coach check that your shoulders take the weight. Look at your toes and do not turn your
  head.
requiresInstructor: true
quiz:
  - prompt: What do your hands hold?
    options: [Your knees, Your back, Your head]
    correctIndex: 1
    reason: Hands on your back stop your hips from sinking.
  - prompt: What should carry your weight?
    options: [Shoulders and arms, Your neck, The very top of your head]
    correctIndex: 0
    reason: They make a wide, strong base for the candle.
  - prompt: Where do your toes point?
    options: [Past your head, At the wall, Up at the ceiling]
    correctIndex: 2
    reason: Legs that point straight up are the easiest to hold.
