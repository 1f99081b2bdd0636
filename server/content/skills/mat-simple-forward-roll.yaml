name: Forward roll to sit
japaneseName: 前転がり
japaneseReading: まえころがり
taskGroup: rolling-drills
position: 4
stage: elementary-1-2
preparatorySkillIds: [mat-rock-and-roll]
explanation: >-
  This is your first trip all the way over. Crouch, spread your hands on the mat and lift your
  bottom until you can peep backwards between your legs. Keep peeping and bend your arms slowly.
  You will tip over by yourself, with no need to jump. The back of your head touches lightly, then
  your shoulders, then your curled back. Let your feet land in front of you and finish sitting up
  tall. Standing up can come later.
keyPoints:
  - text: Crouch and spread both hands on the mat.
    keyframe: hands flat
  - text: Lift your bottom and peep between your legs.
    keyframe: hips high
  - text: Bend your arms and tip over the back of your head.
    keyframe: back of head
  - text: Stay curled until you are sitting with your feet down.
    keyframe: sit
feelCues: [Peep through the window, 'Bottom up, over I go', Roll and sit tall]
commonMistakes:
  - symptom: You uncurl halfway and end up lying down.
    correction: Keep watching your knees until your feet touch the mat.
    remedialSkillId: mat-rock-and-roll
safetyNote: Keep both hands pressing so that your head feels light, and go over only when your coach is watching.
requiresInstructor: true
quiz:
  - prompt: Where do you peep before you tip?
    options: [At the wall ahead, Over one shoulder, Between your legs]
    correctIndex: 2
    reason: Peeping backwards tucks your head safely under.
  - prompt: What starts the roll?
    options: [Lifting your bottom, A big jump, Pushing with your head]
    correctIndex: 0
    reason: Once your bottom is high enough, you tip over gently.
  - prompt: How does this roll finish?
    options: [Lying flat on your back, Sitting up, Kneeling]
    correctIndex: 1
    reason: Ending in a sit shows that you stayed round.
