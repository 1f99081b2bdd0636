name: Log roll
japaneseName: 丸太転がり
japaneseReading: まるたころがり
taskGroup: rolling-drills
position: 2
stage: elementary-1-2
explanation: >-
  Lie on your back across the mat and make yourself as long as you can, with your arms above your
  head and your legs glued together. Now turn onto your side, your tummy, your other side and your
  back again. Your hands and feet do not push. The turn comes from your middle. When your
  shoulders and hips move at the same time, you travel straight along the mat, just like a pencil
  rolling across a desk.
keyPoints:
  - text: Stretch long from your fingers to your toes.
    keyframe: stretch
  - text: Turn your shoulders and hips at the same time.
    keyframe: first side
  - text: Stay tight as you pass over your tummy.
    keyframe: front
  - text: End on your back, still in one straight line.
    keyframe: finish
feelCues: [A pencil on a desk, Legs glued together, 'Back, side, tummy, side']
commonMistakes:
  - symptom: You curve off the edge of the mat.
    correction: Slow down and squeeze your bottom, so that your hips keep up with your shoulders.
safetyNote: Wait until the mat is empty before you roll, and rest if you feel dizzy.
requiresInstructor: false
quiz:
  - prompt: Where are your arms in a log roll?
    options: [Crossed on your chest, Above your head, By your sides]
    correctIndex: 1
    reason: Long arms help your whole body stay stretched.
  - prompt: What keeps the roll going straight?
    options: [Kicking with one leg, Pushing with your elbows, Turning all in one piece]
    correctIndex: 2
    reason: If one end turns first, you steer off to the side.
  - prompt: What do your legs do?
    options: [Stay long and together, Bend up to your tummy, Cross over each other]
    correctIndex: 0
    reason: Joined legs roll as smoothly as a round log.
