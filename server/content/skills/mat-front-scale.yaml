name: Front scale (arabesque)
japaneseName: 片足正面水平立ち
japaneseReading: かたあししょうめんすいへいだち
taskGroup: one-leg-balances
position: 2
stage: secondary
preparatorySkillIds: [mat-one-leg-balance]
explanation: >-
  Think of your body as a seesaw resting on one straight leg. Spread your arms and start by
  lifting the other leg behind you. Let that leg tip your chest forward, so that one end goes down
  only because the other goes up. Stop when your heel is about as high as your hips. Keep your
  head and chest lifted and look ahead. Your leg reaching back and your chest reaching forward
  balance each other, so you can hold still like a gliding plane.
keyPoints:
  - text: Begin tall, with your arms spread like wings.
    keyframe: ready
  - text: Lift your back leg first and let your chest follow.
    keyframe: leg leads
  - text: Hold your leg level with your hips and look ahead.
    keyframe: balance
  - text: Raise your chest as the leg comes slowly down.
    keyframe: leg lowers
feelCues: [I am a seesaw, Glide like a plane, Long from nose to toes]
commonMistakes:
  - symptom: Your chest dives down while your leg stays low.
    correction: Lead with your heel, and tip only as far as the leg has risen.
    remedialSkillId: mat-one-leg-balance
  - symptom: Your standing knee bends and shakes.
    correction: Try a lower scale and pull up the muscle above your kneecap.
    remedialSkillId: mat-one-leg-balance
safetyNote: Look behind you before lifting your leg, and come up if your lower back pinches.
requiresInstructor: false
quiz:
  - prompt: Which part starts the front scale?
    options: [Your head, Your back leg, Your shoulders]
    correctIndex: 1
    reason: When the leg leads, your body keeps its long line.
  - prompt: How high does the free leg go?
    options: [About hip height, Just off the mat, About knee height]
    correctIndex: 0
    reason: A level leg balances the weight of your chest.
  - prompt: Where do you look during the hold?
    options: [At your standing foot, Back at your leg, Ahead of you]
    correctIndex: 2
    reason: Looking forward keeps your chest from sinking.
  - prompt: What is your standing leg like?
    options: [Deeply bent, Up on tiptoe, Straight and firm]
    correctIndex: 2
    reason: A seesaw needs a solid post in the middle.
  - prompt: How do you come out of the scale?
    options: [Let the leg drop, Tip back up slowly, Put both hands on the mat]
    correctIndex: 1
    reason: A calm finish shows that you were really in balance.
