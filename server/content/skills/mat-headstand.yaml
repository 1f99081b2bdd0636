name: Headstand
japaneseName: 頭倒立
japaneseReading: とうとうりつ
taskGroup: handstands
position: 2
stage: elementary-3-4
preparatorySkillIds: [mat-candlestick, mat-frog-stand]
explanation: >-
  A stool with three legs does not wobble, and neither does a good headstand. Kneel, put your hands
  down, and place your head in front of them to make a triangle. Rest it just above where your hair
  begins. Straighten your knees and tiptoe in until your hips are over your shoulders. Your feet
  will feel so light that they lift without a jump. Balance in a tuck first, then slowly grow your
  legs upwards. Keep pressing on your hands, because they share the load with your neck. To finish,
  tuck again, lower your feet and kneel before you lift your head.
keyPoints:
  - text: Make a triangle, with your head ahead of both hands.
    keyframe: triangle
  - text: Tiptoe in until your hips are above your shoulders.
    keyframe: hips over
  - text: Float your knees into a tuck and find your balance.
    keyframe: tuck
  - text: Unfold slowly, pressing down through both palms.
    keyframe: straight line
feelCues: [A three-legged stool, My feet go light, Grow like a plant]
commonMistakes:
  - symptom: Your head is in line with your hands and you tip over.
    correction: Move your head forward until you can see all your fingers.
    remedialSkillId: mat-frog-stand
  - symptom: You kick your legs up and they wave about.
    correction: Pause in the tuck, then tighten your middle and straighten bit by bit.
    remedialSkillId: mat-candlestick
safetyNote: >-
  A coach must stand by, with clear mat behind your back. Never jump into it or turn your head, and
  come down at once if your neck hurts. If you tip over, push hard with your hands, tuck your chin
  and roll.
requiresInstructor: true
quiz:
  - prompt: What pattern do your head and hands make?
    options: [A straight line, A triangle, A tiny dot]
    correctIndex: 1
    reason: Three points spread apart stop you tipping in any direction.
  - prompt: How do your hips get above your shoulders?
    options: [With a big jump, With a kick, By tiptoeing in]
    correctIndex: 2
    reason: Small steps move your weight without jolting your neck.
  - prompt: Which shape do you balance in first?
    options: [A tuck, A split, An arch]
    correctIndex: 0
    reason: Short, folded legs are easier to control than long ones.
  - prompt: What are your hands doing at the top?
    options: [Resting lightly, Holding on to your head, Pressing down hard]
    correctIndex: 2
    reason: The more your hands press, the less your neck carries.
  - prompt: A friend calls while you are up. What do you do?
    options: [Keep your head still, Turn to look at them, Nod to them]
    correctIndex: 0
    reason: Turning your head under your weight can hurt your neck.
