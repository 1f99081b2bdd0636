name: Squat on
japaneseName: 支持で跳び乗り
japaneseReading: しじでとびのり
taskGroup: vault-drills
position: 5
stage: elementary-1-2
preparatorySkillIds: [mat-bunny-hop, vault-hurdle-step]
explanation: >-
  This is a bunny hop that goes upstairs. Take a few steps, bounce from both feet and put your
  hands flat near the middle of the box. That leaves space for your feet. Press down through
  straight arms and let your hips rise higher than your shoulders. Now there is room to fold your
  knees in. Set both feet on top, just behind your hands, then lift your arms and balance in a
  squat.
keyPoints:
  - text: Bounce and reach for the middle of the box.
    keyframe: hands on
  - text: Send your hips up and fold your knees in.
    keyframe: hips high
  - text: Set both feet down behind your hands.
    keyframe: feet on
  - text: Lift your arms and balance.
    keyframe: squat
feelCues: [A bunny hops upstairs, 'Tail up, knees in', Quiet feet on top]
safetyNote: >-
  Come in slowly, because too much speed can tip you over the far end. Your coach stands close
  enough to steady you.
requiresInstructor: true
quiz:
  - prompt: What makes room for your legs?
    options: [Bent elbows, High hips, A low head]
    correctIndex: 1
    reason: With your hips up, your feet can swing onto the top.
  - prompt: What do you land on?
    options: [Both your knees, One foot, Both feet]
    correctIndex: 2
    reason: You finish crouching, ready to stand.
  - prompt: Why do your hands go near the middle?
    options: [To leave space for your feet, To pull the box closer, To help you roll over]
    correctIndex: 0
    reason: Your feet land between the near end and your hands.
