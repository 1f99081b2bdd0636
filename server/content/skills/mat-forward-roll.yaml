name: Forward roll
japaneseName: 前転
japaneseReading: ぜんてん
taskGroup: forward-rolls
position: 1
stage: elementary-3-4
preparatorySkillIds:
  [
    mat-rock-and-roll,
    mat-log-roll,
    mat-tucked-circle-roll,
    mat-simple-forward-roll,
    mat-bear-walk,
    mat-frog-stand,
  ]
explanation: >-
  Squat down and put both hands flat on the mat. Push with your feet so that your hips rise
  higher than your head. Your arms hold your weight while you look at your tummy, so the back of
  your head only brushes the mat. A ball rolls because it has no corners, and a round back works
  the same way. Near the end, pull your heels in quickly. Making yourself small speeds up the
  roll, and that speed lifts you onto your feet.
keyPoints:
  - text: Put your hands flat, as wide as your shoulders.
    keyframe: hands flat
  - text: Lift your hips and tuck your chin in.
    keyframe: back of head
  - text: Keep your back round as you roll.
    keyframe: round back
  - text: Pull your heels in and reach forward to stand.
    keyframe: reach forward
feelCues: [Eyes on my tummy, Round like a ball, 'Slow, then quick heels']
commonMistakes:
  - symptom: The top of your head sticks on the mat and you flop over.
    correction: Lift your hips higher and look back between your knees before you tip.
    remedialSkillId: mat-simple-forward-roll
  - symptom: You finish sitting down and need your hands to get up.
    correction: Snap your heels close to your bottom and reach for something in front of you.
    remedialSkillId: mat-rock-and-roll
safetyNote: Take your weight on your hands, never on the top of your head. Stop if your neck hurts.
requiresInstructor: true
quiz:
  - prompt: How do your hands go on the mat?
    options: [On the fingertips, Flat with fingers spread, In two tight fists]
    correctIndex: 1
    reason: Flat hands can hold your weight without slipping.
  - prompt: How far apart are your hands?
    options: [As wide as your shoulders, Touching one another, As wide as you can possibly reach]
    correctIndex: 0
    reason: Your arms are strongest when your hands are under your shoulders.
  - prompt: Where do you look as you tip over?
    options: [At the far wall, At the ceiling, At your tummy]
    correctIndex: 2
    reason: Looking at your tummy tucks your chin in and protects your neck.
  - prompt: Which part of your head brushes the mat?
    options: [The back, The top, The forehead]
    correctIndex: 0
    reason: The back of your head leads smoothly onto your shoulders.
  - prompt: What do your hips do just before you roll?
    options: [They sink to your heels, They twist to one side, They rise up high]
    correctIndex: 2
    reason: High hips make room for your head to tuck under.
  - prompt: What shape is your back in the roll?
    options: [Flat like a table, Round like a ball, Arched like a bridge]
    correctIndex: 1
    reason: A round back touches the mat bit by bit, so there is no bump.
  - prompt: You hear a thud as you roll. What is the likely cause?
    options: [Your back went flat, Your toes were pointed, Your hands were flat]
    correctIndex: 0
    reason: A flat back lands all at once instead of rolling.
  - prompt: What holds your weight as your head goes under?
    options: [Your neck, Your arms, Your knees]
    correctIndex: 1
    reason: Strong arms lower you gently and keep weight off your neck.
  - prompt: What makes the end of the roll faster?
    options: [Opening your legs, Tipping your head back, Pulling your heels in]
    correctIndex: 2
    reason: A smaller shape turns faster.
  - prompt: Where do your arms go as you stand up?
    options: [Behind you on the mat, Out in front of you, Around your knees]
    correctIndex: 1
    reason: Reaching forward brings your weight over your feet.
