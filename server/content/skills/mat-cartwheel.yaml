name: Cartwheel
japaneseName: 側方倒立回転
japaneseReading: そくほうとうりつかいてん
taskGroup: handstand-rotations
position: 2
stage: elementary-3-4
preparatorySkillIds: [mat-wall-handstand, mat-wall-walk, mat-side-bunny-hop, mat-mini-cartwheel]
explanation: >-
  Face the way you want to go, with your arms by your ears. Take a long step and bend your front
  knee. As your chest goes down, your back leg swings up like the other end of a see-saw. Turn
  sideways and put down one hand, then the other. Your wide legs pass over the top like the spokes
  of a wheel. Push the mat away with your second hand and land one foot at a time, looking back at
  where you started.
keyPoints:
  - text: Step into a long lunge with your arms up.
    keyframe: lunge
  - text: Put your hands down one at a time, on one line.
    keyframe: second hand
  - text: Pass your hips over your hands with wide, straight legs.
    keyframe: side handstand
  - text: Push off your second hand and lift your chest.
    keyframe: chest rises
feelCues: ['Hand, hand, foot, foot', Big like a star, Push the floor away]
commonMistakes:
  - symptom: Your legs swing round the side instead of over the top.
    correction: Kick your back leg straight up behind you and watch the mat between your hands.
    remedialSkillId: mat-wall-handstand
  - symptom: You land in a crouch with your hands still on the mat.
    correction: Land your first foot nearer your hands, and push hard with the second hand.
    remedialSkillId: mat-mini-cartwheel
safetyNote: Check that nobody is near your legs before you start, and keep your elbows straight.
requiresInstructor: true
quiz:
  - prompt: What is the rhythm of a cartwheel?
    options: ['Hand, foot, hand, foot', 'Both hands, both feet', 'Hand, hand, foot, foot']
    correctIndex: 2
    reason: Each hand and foot takes its turn, like the spokes of a wheel.
  - prompt: How do you start?
    options: [With a long lunge, With a deep squat, With a jump on the spot]
    correctIndex: 0
    reason: The bent front leg of a lunge pushes you up and over.
  - prompt: Where are your arms at the start?
    options: [Behind your back, Up by your ears, Across your chest]
    correctIndex: 1
    reason: Arms that start high are already straight when they meet the mat.
  - prompt: Where do your hands land?
    options: [Along one line, On top of each other, Beside your front foot]
    correctIndex: 0
    reason: Hands on one line keep the wheel rolling straight.
  - prompt: Where do you look when you are upside down?
    options: [At your own feet, Between your hands, At the ceiling]
    correctIndex: 1
    reason: Seeing the mat between your hands tells you where you are.
  - prompt: Where are your hips in the middle of the cartwheel?
    options: [Out to one side, Close to the mat, Over your hands]
    correctIndex: 2
    reason: With your hips on top, your straight arms hold you easily.
  - prompt: What shape do your legs make at the top?
    options: [Tucked and tight, Wide and straight, Crossed at the ankles]
    correctIndex: 1
    reason: Wide legs bring your first foot close to the mat sooner.
  - prompt: What do your elbows do?
    options: [Stay straight, Bend deeply, Touch the mat]
    correctIndex: 0
    reason: Straight arms keep your head well away from the mat.
  - prompt: Your legs keep going round the side. What helps?
    options: [Taking a shorter step, Closing your eyes, Kicking up higher]
    correctIndex: 2
    reason: A strong upward kick carries your hips over the top.
  - prompt: What helps you stand up at the end?
    options: [A push from the second hand, Keeping your chest down low, Landing on both knees]
    correctIndex: 0
    reason: That last push sends your chest up over your feet.
