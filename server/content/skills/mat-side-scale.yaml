name: Side scale
japaneseName: 片足側面水平立ち
japaneseReading: かたあしそくめんすいへいだち
taskGroup: one-leg-balances
position: 3
stage: secondary
preparatorySkillIds: [mat-front-scale]
explanation: >-
  In a side scale you make a capital T while facing the front. Reach one arm up beside your ear
  and stand on the leg below it. Slide the other leg out sideways and keep lifting it while your
  body tips the opposite way. Your hand and your lifted foot pull away from each other until they
  are level. Imagine you are squeezed between two panes of glass. Staying that flat keeps your
  weight right above your standing foot.
keyPoints:
  - text: Reach up with the arm on your standing side.
    keyframe: ready
  - text: Lift your leg sideways as your body tips the other way.
    keyframe: leg leads
  - text: Make one level line from fingers to toes.
    keyframe: balance
  - text: Keep your chest facing the front while you hold.
    keyframe: hold
feelCues: [A capital T, Flat between two windows, Pulled from both ends]
commonMistakes:
  - symptom: Your chest rolls round to face the mat.
    correction: Draw your top shoulder back until it sits above the lower one.
    remedialSkillId: mat-front-scale
  - symptom: You bend at the waist and your leg hangs down.
    correction: Tip less for now, and move your arm and leg like one long plank.
    remedialSkillId: mat-one-leg-balance
safetyNote: Warm up your hips, clear a space on both sides, and tip only as far as feels comfortable.
requiresInstructor: false
quiz:
  - prompt: Which way does your chest face in the hold?
    options: [Down at the mat, Upwards, To the front]
    correctIndex: 2
    reason: A chest that turns down changes it into a front scale.
  - prompt: You stand on your left leg. Which way do you tip?
    options: [To the left, To the right, Forwards]
    correctIndex: 0
    reason: Your body goes one way to balance the leg going the other.
  - prompt: Which letter does the finished shape look like?
    options: ['Y', 'T', 'X']
    correctIndex: 1
    reason: Your body and lifted leg make the bar across the top.
  - prompt: Where is your top shoulder?
    options: [Rolled in front of you, Pressed to your chin, Above the lower one]
    correctIndex: 2
    reason: Stacked shoulders keep you flat and steady.
  - prompt: How do your body and free leg move?
    options: [Together as one line, 'Body first, then leg', With a fast kick]
    correctIndex: 0
    reason: Moving as one piece keeps both ends in balance all the way.
