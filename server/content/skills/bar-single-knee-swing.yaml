name: Single-knee swing
japaneseName: 片膝掛け振り
japaneseReading: かたひざかけふり
taskGroup: hanging-drills
position: 6
stage: elementary-3-4
preparatorySkillIds: [bar-sloth-hang]
explanation: >-
  Hang under the bar from both hands and one hooked knee. Stretch your other leg until it is as
  long as it can be. Lift it up towards the bar, then sweep it down and away. Your body rocks like
  a rocking horse: when the leg goes down, your head comes up. Move the leg in time with the
  rocking and each swing grows a little. Rest the leg when you want to stop. This rhythm is the
  start of every knee circle.
keyPoints:
  - text: Hook one knee tightly between your hands.
    keyframe: knee hooked
  - text: Lift your straight leg up past the bar.
    keyframe: leg up
  - text: Sweep it down and feel your shoulders rise.
    keyframe: leg down
  - text: Hold the leg still to let the rocking fade.
    keyframe: slow down
feelCues: [Up and whoosh, Like a rocking horse, Paint a rainbow with my toes]
safetyNote: Both hands stay on the bar for this drill, and your coach checks that your head clears the mat.
requiresInstructor: true
quiz:
  - prompt: What makes you rock in this drill?
    options: [Your free leg, Your hooked foot, Your elbows]
    correctIndex: 0
    reason: Its weight going up and down tips you to and fro.
  - prompt: What rises when your leg sweeps down?
    options: [Your free foot, Your shoulders, Both of your hands]
    correctIndex: 1
    reason: The two ends of your body move opposite ways round the bar.
  - prompt: How do you make the rocking bigger?
    options: [Kick as fast as you can, Bend your free knee, Keep time with the swing]
    correctIndex: 2
    reason: Each well-timed sweep adds a little to the one before.
