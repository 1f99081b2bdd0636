name: Rock and roll
japaneseName: ゆりかご
japaneseReading: ゆりかご
taskGroup: rolling-drills
position: 1
stage: elementary-1-2
explanation: >-
  Sit on the mat, hug your shins and look down at your knees. Now your back is curved like the
  bottom of a rocking chair. Tip backwards and feel the mat touch your hips, then the middle of
  your back, then your shoulders. Stay curled up and you will rock forward again until your feet
  land. A curve has no corners, so nothing bumps. Every forward and backward roll is built on this
  smooth feeling.
keyPoints:
  - text: Hug your shins and look at your knees.
    keyframe: hug knees
  - text: Tip back along a curved spine, one bit at a time.
    keyframe: round back
  - text: Rock as far as your shoulders, with your head off the mat.
    keyframe: shoulders
  - text: Stay curled until both feet land.
    keyframe: feet down
feelCues: [I am a rocking chair, 'Hips, back, shoulders', No bumps]
commonMistakes:
  - symptom: Your back slaps the mat and the rocking stops.
    correction: Pull your tummy button in and keep your nose near your knees.
safetyNote: Leave plenty of mat behind you, and keep your chin down so your head does not bump.
requiresInstructor: false
quiz:
  - prompt: What shape is your back while you rock?
    options: [Flat like a table, Curved like a bowl, Arched like a bridge]
    correctIndex: 1
    reason: A curved back rolls smoothly because it has no corners.
  - prompt: How far back do you rock?
    options: [To your shoulders, To your hips, To the top of your head]
    correctIndex: 0
    reason: Stopping at your shoulders keeps the weight off your neck.
  - prompt: Where do you look?
    options: [At the ceiling, Behind you, At your knees]
    correctIndex: 2
    reason: Watching your knees keeps your chin tucked in.
