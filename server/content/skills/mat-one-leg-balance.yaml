name: One-leg balance
japaneseName: 片足平均立ち
japaneseReading: かたあしへいきんだち
taskGroup: one-leg-balances
position: 1
stage: secondary
explanation: >-
  Keeping still is a gymnastics skill too. Stand tall, stretch your arms out sideways and choose a
  spot on the wall to stare at. Move all your weight onto one foot before the other one leaves the
  mat. Then lift that free leg behind you, long and pointed. You will feel your standing foot
  making lots of tiny movements. That is how it keeps you steady, so let it work. Breathe, count
  slowly to two and close your feet quietly.
keyPoints:
  - text: Spread your arms and fix your eyes on one spot.
    keyframe: ready
  - text: Move your weight over one whole foot.
    keyframe: weight shift
  - text: Lift the other leg behind you and stay tall.
    keyframe: balance
  - text: After a still count of two, lower it without a sound.
    keyframe: finish
feelCues: [My foot grows roots, A string lifts my head, Still as a statue]
commonMistakes:
  - symptom: You hop about as soon as your foot lifts.
    correction: Rest your back toes on the mat until you feel steady, then raise them slowly.
  - symptom: You look down and your chest tips after your eyes.
    correction: Pick something at eye height that does not move, and keep watching it.
safetyNote: Stand more than an arm's length from everyone, and put your foot down if a wobble grows.
requiresInstructor: false
quiz:
  - prompt: What should your eyes do?
    options: [Stay on one spot, Watch your standing foot, Shut tight]
    correctIndex: 0
    reason: A fixed spot tells your brain when you begin to sway.
  - prompt: What happens before your foot lifts?
    options: [You rise on tiptoe, You swing both arms back, You shift your weight]
    correctIndex: 2
    reason: You can only balance with your weight above the standing foot.
  - prompt: Where are your arms in this balance?
    options: [Down by your legs, Out to the sides, Folded in front]
    correctIndex: 1
    reason: Wide arms slow a wobble, like a tightrope walker's pole.
  - prompt: Where does the free leg go?
    options: [Behind you, Across the front, Against your knee]
    correctIndex: 0
    reason: It stretches back, just clear of the mat.
  - prompt: A wobble is getting bigger. What is best?
    options: [Hop until it stops, Put your foot down, Hold your breath]
    correctIndex: 1
    reason: Starting again is safer than twisting your ankle.
