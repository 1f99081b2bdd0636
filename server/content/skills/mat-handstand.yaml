name: Handstand
japaneseName: 倒立
japaneseReading: とうりつ
taskGroup: handstands
position: 4
stage: elementary-5-6
preparatorySkillIds: [mat-assisted-handstand]
explanation: >-
  Now nobody is holding you, so your hands do the balancing. Kick just hard enough to arrive at the
  top and stop there. Build a tower: shoulders over wrists, hips over shoulders, ankles over hips.
  Squeeze everything so the tower moves as one piece. If you start to tip over, dig in your
  fingertips. If you start to drop back, lean on the heels of your hands. Your feet make the same
  tiny changes whenever you stand still. Step down while you are still in charge.
keyPoints:
  - text: Kick smoothly, only as hard as you need.
    keyframe: kick
  - text: Stack your shoulders, hips and ankles above your wrists.
    keyframe: stacked
  - text: Press with your fingertips to stop yourself tipping over.
    keyframe: fingers press
  - text: Stay tight and keep your eyes on your hands.
    keyframe: hold
  - text: Bring one foot down while the other stays high.
    keyframe: step down
feelCues: [A tower of blocks, Fingertips are my brakes, Quiet at the top]
commonMistakes:
  - symptom: You fly straight past the top.
    correction: Use a softer kick and let your second leg close slowly.
    remedialSkillId: mat-assisted-handstand
  - symptom: Your shoulders poke forward and your back bends.
    correction: Push up until your arms cover your ears.
    remedialSkillId: mat-wall-handstand
  - symptom: Your hands shuffle about to save you.
    correction: Spread your fingers and squeeze the mat as soon as you feel a wobble.
    remedialSkillId: mat-frog-stand
safetyNote: >-
  Before you try without a partner, your coach must teach you to turn or roll out of a fall. Keep a
  body-length of empty mat ahead.
requiresInstructor: true
quiz:
  - prompt: You start tipping over towards your back. What helps?
    options: [Bending your knees, Closing your eyes, Fingertip pressure]
    correctIndex: 2
    reason: Your fingertips push the tower back over your hands.
  - prompt: How hard should you kick?
    options: [Just enough to arrive, As hard as you possibly can, Hardly at all]
    correctIndex: 0
    reason: Any spare speed has to be stopped at the top.
  - prompt: What belongs straight above your wrists?
    options: [Only your head, 'Shoulders, hips and ankles', Only your feet]
    correctIndex: 1
    reason: A tower stands best when every block is over the bottom one.
  - prompt: Why do you squeeze your whole body?
    options: [To move as one piece, To get heavier, To help you hold your breath]
    correctIndex: 0
    reason: Your hands can steer a stiff body but not a floppy one.
  - prompt: How are your fingers placed?
    options: [In fists, Spread out, Pressed together]
    correctIndex: 1
    reason: Wide fingers give you a bigger base to balance on.
