name: Bent-arm handspring vault
japaneseName: 前方屈腕倒立回転跳び
japaneseReading: ぜんぽうくつわんとうりつかいてんとび
taskGroup: rotation-vaults
position: 5
stage: elementary-5-6
preparatorySkillIds: [vault-headspring]
explanation: >-
  This is a headspring in which your head never touches. Run a little faster and bounce your hips
  up over your hands. Let your elbows bend, but hold them firm so that there is a gap under your
  head. Watch the box between your hands. As your hips pass over them, straighten your hips and
  your arms at the same moment. This double push turns you over onto your feet. It is the last
  step before a handspring with straight arms.
keyPoints:
  - text: Reach for the box as your hips rise.
    keyframe: hands on
  - text: Hold firm on bent arms, with your head clear.
    keyframe: bent arms
  - text: Feel your hips move over your hands.
    keyframe: hips pass
  - text: Straighten your hips and elbows at once.
    keyframe: push
  - text: Come down feet first and let your knees bend.
    keyframe: soft landing
feelCues: [Air under my head, Arms and hips go together, Press the box away]
commonMistakes:
  - symptom: Your arms give way and your head touches.
    correction: Take a bigger bounce, so that the board does the lifting instead of your arms.
    remedialSkillId: vault-headspring
  - symptom: You curl up and start to roll.
    correction: Keep watching your hands until they leave the box.
    remedialSkillId: mat-assisted-handstand
safetyNote: >-
  You need a strong handstand before trying this. Your coach stays at the box to hold your
  shoulder up and guide your back.
requiresInstructor: true
quiz:
  - prompt: What touches the box?
    options: [Hands and head, Only your hands, Hands and shoulders]
    correctIndex: 1
    reason: There is always a gap under your head.
  - prompt: What straightens at the same moment?
    options: [Neck and wrists, Knees and ankles, Hips and elbows]
    correctIndex: 2
    reason: Two pushes at once give enough lift to turn over.
  - prompt: When do you straighten?
    options: [As your hips pass your hands, As you leave the board, After your hands have let go]
    correctIndex: 0
    reason: Any earlier and you would push yourself backwards.
  - prompt: Where do you look while upside down?
    options: [Between your hands, At your tummy, Towards your coach]
    correctIndex: 0
    reason: Tucking your chin would start a roll.
  - prompt: Your head keeps touching. What helps?
    options: [A slower run, 'Wider, softer elbows', A bigger bounce]
    correctIndex: 2
    reason: More lift from the board leaves less work for your arms.
