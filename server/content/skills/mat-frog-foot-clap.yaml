name: Frog jump with foot claps
japaneseName: かえるの足打ち
japaneseReading: かえるのあしうち
taskGroup: support-and-inversion-drills
position: 6
stage: elementary-1-2
explanation: >-
  Squat like a frog, with your knees wide and your hands flat in front of you. Jump your bottom up
  towards the ceiling and let your straight arms take your weight. While you are up there, clap the
  soles of your feet together, then land on them softly. The secret is in your hips. The closer
  they get to being above your shoulders, the longer you float. Start with one low clap, and try
  for two when it feels easy.
keyPoints:
  - text: Squat with flat hands and look at the mat between them.
    keyframe: hands flat
  - text: Jump your hips up over stiff arms.
    keyframe: jump 1
  - text: Clap your soles together at the very top.
    keyframe: clap 1
  - text: Come down on your feet and sink into your squat.
    keyframe: land 1
feelCues: ['Up, clap, down', My bottom floats, Hands stuck like glue]
commonMistakes:
  - symptom: Your feet kick out backwards and there is no time to clap.
    correction: Keep your knees bent and send your bottom up first.
    remedialSkillId: mat-bear-walk
safetyNote: >-
  Build up the height a little at a time, with empty mat in front in case you tip forward.
requiresInstructor: false
quiz:
  - prompt: What gives you more time to clap?
    options: [Bent arms, A kick out backwards, Higher hips]
    correctIndex: 2
    reason: Hips near the top almost balance, so you fall more slowly.
  - prompt: What claps together?
    options: [Your soles, Your knees, Your hands]
    correctIndex: 0
    reason: With your knees wide, the bottoms of your feet can meet.
  - prompt: Where do you look in the air?
    options: [Back at your feet, At the mat, At your tummy]
    correctIndex: 1
    reason: Peeping at your feet could tip you into a roll.
