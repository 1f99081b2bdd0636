name: Tyre leapfrog
japaneseName: タイヤ跳び
japaneseReading: たいやとび
taskGroup: vault-drills
position: 8
stage: elementary-1-2
preparatorySkillIds: [mat-bunny-hop, mat-frog-foot-clap, mat-frog-stand]
explanation: >-
  A playground tyre is low, narrow and a little bouncy, so it is a friendly first thing to vault.
  Jog up and jump from both feet. Put your hands close together on the very top, where the tyre
  is flattest. Keep your arms straight and spread your legs around its sides. Press down, and
  feel the rubber help you up and over. Bring your chest up and your feet together before you
  reach the ground.
keyPoints:
  - text: Jump off two feet before the tyre.
    keyframe: take-off
  - text: Put both hands on the very top.
    keyframe: hands on
  - text: Press down and spread your legs around it.
    keyframe: push
  - text: Bend your knees well, because there is no mat.
    keyframe: soft landing
feelCues: [Squash and pop, Legs like open scissors, The tyre pushes back]
safetyNote: >-
  Ask your coach to check that the tyre is dry and firmly buried, with soft, clear ground to land
  on.
requiresInstructor: true
quiz:
  - prompt: Where do your hands go on the tyre?
    options: [On the very top, Low on its sides, Inside the hole]
    correctIndex: 0
    reason: Hands can slide off the sloping parts.
  - prompt: How do your legs get past?
    options: [Both round one side, Feet on top, One round each side]
    correctIndex: 2
    reason: Spreading them lets you pass straight over the middle.
  - prompt: The tyre is wet. What do you do?
    options: [Run faster, Wait until it is dry, Use only one hand]
    correctIndex: 1
    reason: Wet rubber is too slippery to push on.
