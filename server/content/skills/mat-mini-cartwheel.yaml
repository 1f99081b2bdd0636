name: Mini cartwheel
japaneseName: 腕立て横跳び越し
japaneseReading: うでたてよことびこし
taskGroup: support-and-inversion-drills
position: 10
stage: elementary-1-2
preparatorySkillIds: [mat-side-bunny-hop]
explanation: >-
  This cartwheel stays low, so your legs go round the side instead of over the top. Step forward
  and reach down beside your front foot. Put down the hand on that side, then the other one, with
  your fingers pointing away from your path. Swing your back leg and push off the front one. For a
  moment only your arms hold you. The leg that left first lands first. As you get braver, swing a
  little higher each time and it will grow into a full cartwheel.
keyPoints:
  - text: Step forward and bend your front knee.
    keyframe: step in
  - text: Turn sideways and put your hands down one by one.
    keyframe: first hand
  - text: Swing your legs round low while you watch your hands.
    keyframe: legs across
  - text: Land the swinging leg first.
    keyframe: first foot
  - text: Add the other foot and stand facing where you began.
    keyframe: second foot
feelCues: ['One, two, three, four', Round the puddle, Legs chase each other]
commonMistakes:
  - symptom: A foot is still on the mat when the other one lands.
    correction: Lean right onto your straight arms and push harder off your front leg.
    remedialSkillId: mat-side-bunny-hop
safetyNote: Your legs sweep out sideways, so make sure nobody is standing beside the mat.
requiresInstructor: false
quiz:
  - prompt: Your left foot is in front. Which hand lands first?
    options: [The right, The left, Both at once]
    correctIndex: 1
    reason: The hand on the same side as your front foot is nearest the mat.
  - prompt: Which way do your legs travel?
    options: [Round the side, Straight over the top, Underneath]
    correctIndex: 0
    reason: A low path lets you learn the rhythm without going fully upside down.
  - prompt: How do you land?
    options: [On your knees, With both feet at the same time, 'One foot, then the other']
    correctIndex: 2
    reason: Landing in turn is the rhythm you will need for a big cartwheel.
