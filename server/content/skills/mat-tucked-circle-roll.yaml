name: Tucked circle roll (daruma roll)
japaneseName: だるま転がり
japaneseReading: だるまころがり
taskGroup: rolling-drills
position: 3
stage: elementary-1-2
preparatorySkillIds: [mat-rock-and-roll]
explanation: >-
  A daruma is a round Japanese doll that always bobs back up when you knock it over. Sit with your
  knees bent and hold the outsides of your shins. Lean sideways until you topple, then keep going
  across your back and onto your other side. If you hold your shape, the speed of the fall swings
  you up to sitting again. You will be facing the other way! Do it once more to get back to where
  you began.
keyPoints:
  - text: Sit curled up with a hand on each shin.
    keyframe: hold legs
  - text: Topple sideways without changing your shape.
    keyframe: first side
  - text: Roll across your back with your head lifted.
    keyframe: back
  - text: Swing up from your other side, still holding on.
    keyframe: sit up
feelCues: [Wobble like a daruma, 'Side, back, side, up', My hands are stuck on]
commonMistakes:
  - symptom: You get stranded on your back like a beetle.
    correction: Fall to the side rather than backwards, and carry on without a pause.
    remedialSkillId: mat-rock-and-roll
safetyNote: Start in the middle of a wide mat, and keep your elbows close so that you do not land on one.
requiresInstructor: false
quiz:
  - prompt: Which way do you fall first?
    options: [Sideways, Straight back, Forwards]
    correctIndex: 0
    reason: Starting on your side sends you round in a circle.
  - prompt: What do your hands do while you roll?
    options: [Push on the mat, Reach over your head, Keep hold of your legs]
    correctIndex: 2
    reason: Holding on keeps you round enough to bob back up.
  - prompt: What comes after rolling across your back?
    options: [Your tummy, Your other side, The back of your head]
    correctIndex: 1
    reason: From that side, your speed tips you up to sitting.
