name: Front handspring vault
japaneseName: 前方倒立回転跳び
japaneseReading: ぜんぽうとうりつかいてんとび
taskGroup: rotation-vaults
position: 6
stage: secondary
preparatorySkillIds: [vault-bent-arm-handspring, mat-front-handspring]
explanation: >-
  You fly twice in this vault: once onto your hands and once off them. Sprint, punch the board
  and drive your heels up behind you. Meet the box with straight arms, just before you reach a
  handstand. Keep your whole body tight and bounce off by pushing your shoulders towards your
  ears. A tight body springs like a stick, but a loose one sags. Stay stretched while you turn
  over, then land with bent knees, facing away from the box.
keyPoints:
  - text: Keep your speed and hit the board with both feet.
    keyframe: two-foot contact
  - text: Drive your heels up behind you.
    keyframe: heel drive
  - text: Pass through a tight handstand on straight arms.
    keyframe: handstand
  - text: Bounce off the box from your shoulders.
    keyframe: push
  - text: Stay long in the air, and bend your knees as you land.
    keyframe: flight
feelCues: ['Heels, hands, fly', Stiff as a stick, A quick shrug]
commonMistakes:
  - symptom: Your elbows bend and your shoulders sink forward.
    correction: Reach with your arms by your ears and push as soon as you touch.
    remedialSkillId: mat-front-handspring
  - symptom: You fold in the air and fall backwards on landing.
    correction: Squeeze your bottom and leave your head between your arms.
    remedialSkillId: vault-bent-arm-handspring
  - symptom: You run out of swing before the handstand.
    correction: Speed up all the way to the board and hit it with firm legs.
    remedialSkillId: vault-hurdle-step
safetyNote: >-
  Use a thick landing mat, and have your coach support you every time until they say otherwise.
  Never land with locked knees.
requiresInstructor: true
quiz:
  - prompt: What drives up behind you after take-off?
    options: [Your elbows, Your knees, Your heels]
    correctIndex: 2
    reason: Fast heels swing you up to the handstand.
  - prompt: Where does the push off the box come from?
    options: [Your shoulders, Your elbows, Your fingertips]
    correctIndex: 0
    reason: Your arms stay straight, so a quick shrug does the work.
  - prompt: What should your run-up do?
    options: [Slow down at the end, Get faster and faster, Stay at a gentle jog]
    correctIndex: 1
    reason: Both flights get their power from your run.
  - prompt: What shape are you in the second flight?
    options: [Tucked up small, Stretched, Folded in half]
    correctIndex: 1
    reason: Staying long brings your feet down underneath you.
  - prompt: How do you finish?
    options: [Facing away from the box, Facing towards the box, Side-on to the box]
    correctIndex: 0
    reason: You turn straight over with no twist.
