name: Cartwheel vault
japaneseName: 側方倒立回転跳び
japaneseReading: そくほうとうりつかいてんとび
taskGroup: rotation-vaults
position: 7
stage: secondary
preparatorySkillIds: [vault-handspring, mat-round-off]
explanation: >-
  This vault is a cartwheel high in the air, but it starts from two feet. Leave the board facing
  forward, and make a quarter turn as your legs rise. Put one hand on the box, then the other
  further along the same line. Your body passes sideways through a handstand, straight and tight,
  with your legs together. Push hard off your second hand to fly clear of the end. Keep facing
  the same side wall, and land on both feet with one shoulder towards the box.
keyPoints:
  - text: Leave the board from two feet, facing forward.
    keyframe: take-off
  - text: Make a quarter turn onto your first hand.
    keyframe: first hand
  - text: Go sideways through a straight handstand.
    keyframe: side handstand
  - text: Push away with your second hand.
    keyframe: push
  - text: Land side-on, with both knees bending.
    keyframe: soft landing
feelCues: ['Jump, turn, hand, hand', Flat between two walls, Toes brush the ceiling]
commonMistakes:
  - symptom: Your hips fold and your feet pass low beside the box.
    correction: Get your heels rising before you turn, and stack your hips above your hands.
    remedialSkillId: mat-cartwheel
  - symptom: You drop off close to the end of the box.
    correction: Keep your second arm straight and spring from that shoulder.
    remedialSkillId: vault-handspring
safetyNote: >-
  Tell your coach which way you turn, so they can stand behind your back. Use a thick mat, and
  stop twisting before you land, to protect your knees.
requiresInstructor: true
quiz:
  - prompt: When do you make the quarter turn?
    options: [During the run-up, As your legs rise, After landing]
    correctIndex: 1
    reason: Turning on the board would spoil your bounce.
  - prompt: How do your hands land?
    options: [One after the other, Both at the same time, One on each edge]
    correctIndex: 0
    reason: They step along the middle line of the box.
  - prompt: How is the take-off different from a floor cartwheel?
    options: [You go backwards, You stand still first, You use both feet]
    correctIndex: 2
    reason: A springboard works best with two feet together.
  - prompt: Which way do your legs travel?
    options: [Round the side, Low along the box, Over the top]
    correctIndex: 2
    reason: Passing through handstand keeps you in line with the mat.
  - prompt: What points at the box when you land?
    options: [One shoulder, Your chest, Your back]
    correctIndex: 0
    reason: You stay sideways from the handstand to the finish.
