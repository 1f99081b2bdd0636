name: Forward roll on the box
japaneseName: 台上前転
japaneseReading: だいじょうぜんてん
taskGroup: rotation-vaults
position: 1
stage: elementary-3-4
preparatorySkillIds:
  - mat-forward-roll
  - mat-frog-foot-clap
  - vault-hurdle-step
  - vault-squat-on
  - vault-stacked-mat-forward-roll
explanation: >-
  This is your forward roll, moved up onto the box. You need bounce more than speed, so jog in
  and jump from both feet. Put your hands on the near end, which leaves the rest of the box for
  your back. Let the board lift your hips higher than your head. Only then tuck your chin and
  lower the back of your head onto the box. Roll along the middle with bent knees, watch for the
  mat, and drop off the far end onto both feet.
keyPoints:
  - text: Bounce upwards from both feet.
    keyframe: take-off
  - text: Put your hands on the near end of the box.
    keyframe: hands near
  - text: Lift your hips above your head, then tuck your chin.
    keyframe: hips high
  - text: Roll straight along the middle.
    keyframe: round back
  - text: Land on both feet and bend your knees.
    keyframe: soft landing
feelCues: ['Bounce, hips up, roll', My bottom floats first, Along a narrow path]
commonMistakes:
  - symptom: Your forehead meets the box and you get stuck.
    correction: Hold yourself on your arms until your hips are high, then look at your tummy.
    remedialSkillId: vault-stacked-mat-forward-roll
  - symptom: You roll towards one edge.
    correction: Press equally with both hands and keep your knees together.
    remedialSkillId: mat-forward-roll
safetyNote: Put mats along both sides of the box, and roll only when your coach is next to it.
requiresInstructor: true
quiz:
  - prompt: Where do your hands go?
    options: [On the near end, On the far end, Right in the middle]
    correctIndex: 0
    reason: Your back needs the rest of the box to roll on.
  - prompt: What must be high before you roll?
    options: [Your chin, Your hands, Your hips]
    correctIndex: 2
    reason: High hips make room to tuck your head under.
  - prompt: Which part of your head touches the box?
    options: [The top, The back, The forehead]
    correctIndex: 1
    reason: With your chin tucked, you roll on without hurting your neck.
  - prompt: What kind of run-up works best?
    options: [Your fastest sprint, A slow tiptoe, A jog and a bounce]
    correctIndex: 2
    reason: Too much speed throws you past the end of the box.
  - prompt: How do you stay in the middle?
    options: [Look to one side, Push evenly with both hands, Open your knees wide]
    correctIndex: 1
    reason: An even push sends you straight along the top.
