name: Single-knee swing-up
japaneseName: 膝掛け振り上がり
japaneseReading: ひざかけふりあがり
taskGroup: forward-leg-circles
position: 1
stage: elementary-3-4
preparatorySkillIds: [bar-sloth-hang, bar-single-knee-swing]
explanation: >-
  Hang by both hands with one knee hooked between them. Your other leg is the engine. Keep it
  straight and pump it up and down until the swing is big. When that leg is at its highest, sweep
  it down and behind you as hard as you can. As it goes down, your chest comes up. Pull the bar
  towards your tummy to speed up the turn, then roll your wrists on top and press. You finish
  above the bar with your knee still hooked.
keyPoints:
  - text: Pump your straight free leg to make the swing grow.
    keyframe: pump
  - text: From the highest point, sweep that leg down hard.
    keyframe: leg high
  - text: Pull the bar in as your chest rises.
    keyframe: pull in
  - text: Roll your wrists on top and lean over the bar.
    keyframe: turn wrists
feelCues: ['Leg down, chest up', 'One, two, sweep', My leg is a long oar]
commonMistakes:
  - symptom: You rock to and fro but never get high enough.
    correction: Straighten your free knee and draw a bigger curve with your toes.
    remedialSkillId: bar-single-knee-swing
  - symptom: You almost reach the top, then slip back under.
    correction: Bring your wrists above the bar sooner, so that you have something to press on.
    remedialSkillId: bar-stride-support
safetyNote: Have your coach beside you and a mat below, and never open your hooked knee in mid-swing.
requiresInstructor: true
quiz:
  - prompt: What shape is your free leg while you pump?
    options: [Long and straight, Tucked to your chest, Loose and bent]
    correctIndex: 0
    reason: A long leg moves more weight, so it makes a bigger swing.
  - prompt: When do you start the big sweep?
    options: [When you hang still, When your leg is highest, When your chest is at the bar]
    correctIndex: 1
    reason: Starting from the top gives the sweep its full length.
  - prompt: What happens as your free leg sweeps down?
    options: [Your knee unhooks, Your head drops, Your chest rises]
    correctIndex: 2
    reason: Your leg and chest are on opposite sides of the hooked knee.
  - prompt: What do your arms do as you come up?
    options: [Pull the bar towards you, Push the bar away, Stay long and loose]
    correctIndex: 0
    reason: Getting closer to the bar makes the last part of the turn quicker.
  - prompt: You nearly get up but slip back. What is missing?
    options: [A wider grip on the bar, A look behind you, A turn of the wrists]
    correctIndex: 2
    reason: Wrists left under the bar cannot hold you on top of it.
