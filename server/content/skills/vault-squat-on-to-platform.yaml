name: Squat on to a platform
japaneseName: ステージへの跳び乗り
japaneseReading: すてーじへのとびのり
taskGroup: vault-drills
position: 10
stage: elementary-5-6
preparatorySkillIds: [vault-squat-on]
explanation: >-
  A wide platform lets you practise the squat vault with no drop on the other side. Run, spring
  from both feet and reach for the top with straight arms. Push so hard that your hands come off
  again. For a moment nothing is touching, and that is when you tuck your knees through. Land on
  the platform with your chest up. Try to put your feet further along than the place where your
  hands were.
keyPoints:
  - text: Spring forward onto straight arms.
    keyframe: hands on
  - text: Push until your hands lift off.
    keyframe: push
  - text: Tuck your knees through while you are in the air.
    keyframe: knees through
  - text: Land beyond your handprints, chest up.
    keyframe: chest up
feelCues: ['Hands, gap, feet', Jump past my handprints, Pop up and look]
safetyNote: >-
  Your coach checks that the edge is padded and the top is clear. Climb down afterwards instead of
  jumping towards the board.
requiresInstructor: true
quiz:
  - prompt: What is touching while your knees come through?
    options: [Both hands, Nothing, One foot]
    correctIndex: 1
    reason: Your hands leave first, just as in a squat vault.
  - prompt: Where do you try to land?
    options: [Past your handprints, Right on the edge, Back on the board]
    correctIndex: 0
    reason: Landing there shows that you could clear a box.
  - prompt: How is your chest when you land?
    options: [Flat on your knees, Twisted, Lifted up]
    correctIndex: 2
    reason: A good push turns you upright before your feet arrive.
