name: Assisted pullover
japaneseName: 補助逆上がり
japaneseReading: ほじょさかあがり
taskGroup: backward-hip-circles
position: 1
stage: elementary-3-4
preparatorySkillIds: [bar-tuck-chin-hang, bar-hip-hang-to-support, bar-skin-the-cat]
explanation: >-
  A sloping board lets your feet carry your hips up to the bar, so you can learn the turn before
  you have a strong kick. Hold the bar with bent arms and run up the board. The higher your feet
  climb, the further your shoulders lean back. Push off from your last step and send your other leg
  over the bar. When your tummy is folded over it, roll your wrists on top and raise your chest. A
  coach can lift your hips instead of the board.
keyPoints:
  - text: Keep your arms bent as you step onto the board.
    keyframe: first step
  - text: Climb high and let your shoulders lean back.
    keyframe: high step
  - text: Push off and swing your free leg over the bar.
    keyframe: push off
  - text: Roll your wrists on top and raise your chest.
    keyframe: turn wrists
feelCues: ['Step, step, over', Walking up a wall, The bar is my belt]
commonMistakes:
  - symptom: You hang low under the bar and your feet slide down the board.
    correction: Close your armpits before the first step and keep them closed.
    remedialSkillId: bar-tuck-chin-hang
  - symptom: Your feet climb, but you stay sitting up and do not turn.
    correction: Let your shoulders tip back while you watch your knees.
    remedialSkillId: mat-rock-and-roll
safetyNote: Ask your coach to check that the board cannot slide before you run up it.
requiresInstructor: true
quiz:
  - prompt: What does the board help you to do?
    options: [Grip the bar harder, Lift your hips, Slow down]
    correctIndex: 1
    reason: Each step up the board brings your hips nearer the bar.
  - prompt: How are your arms while you climb?
    options: [Bent and close, Long and loose, Wide apart]
    correctIndex: 0
    reason: Long arms would leave you hanging far below the bar.
  - prompt: What do your shoulders do as your feet go up?
    options: [Stay over your hips, Twist to one side, Lean back]
    correctIndex: 2
    reason: Shoulders going down help your legs to go up and over.
  - prompt: Where is your last step?
    options: [High on the board, Low on the board, On the mat]
    correctIndex: 0
    reason: From a high step your leg has only a short way to go.
  - prompt: Your legs are over the bar. What comes next?
    options: [Let go of the bar, Roll your wrists up, Kick the board again]
    correctIndex: 1
    reason: You need your hands on top of the bar to push your chest up.
