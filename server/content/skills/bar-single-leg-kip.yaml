name: Single-leg kip
japaneseName: もも掛け上がり
japaneseReading: ももかけあがり
taskGroup: forward-leg-circles
position: 5
stage: elementary-5-6
preparatorySkillIds: [bar-single-knee-kip]
explanation: >-
  This kip lifts you onto your thigh, with no help from a hooked knee. Travel forwards under the
  bar until your shoulders are fully open. Fold at the hips and pass one straight leg between your
  hands. As you swing back, push that leg up and away so that the bar slides along the back of it
  to your thigh. At the same moment press down with straight arms. Your hips rise to the bar and
  you arrive in stride support.
keyPoints:
  - text: Go forwards until your shoulders are stretched open.
    keyframe: stretch
  - text: Fold and pass one straight leg between your hands.
    keyframe: thread
  - text: Swinging back, slide the bar along to your thigh.
    keyframe: slide to thigh
  - text: Keep your elbows straight and press yourself up.
    keyframe: press down
feelCues: ['Stretch, fold, slide', Pull on one trouser leg, Push the lid shut]
commonMistakes:
  - symptom: Your knee bends and catches the bar.
    correction: Keep reaching your toes at the ceiling until the bar has passed your knee.
    remedialSkillId: bar-single-knee-kip
  - symptom: You pull with bent arms and your hips sink.
    correction: Lock your elbows and push the bar towards your pocket.
    remedialSkillId: bar-stride-support
safetyNote: Warm up the backs of your legs first, and let your coach support your back while you learn the timing.
requiresInstructor: true
quiz:
  - prompt: What comes just before you fold?
    options: [A pull to your chin, A full stretch, A knee hook]
    correctIndex: 1
    reason: Opening right out gives you a strong swing back.
  - prompt: What shape is the leg that goes between your hands?
    options: [Straight, Tightly tucked, Hooked]
    correctIndex: 0
    reason: The bar can only slide past a knee that is not bent.
  - prompt: Where does the bar end up?
    options: [Behind your knee, On your calf, At your thigh]
    correctIndex: 2
    reason: Close to your hips it takes less effort to rise over it.
  - prompt: When do you slide the bar along your leg?
    options: [As you swing back, As you go forwards, After you stop]
    correctIndex: 0
    reason: The slide adds to the swing only when they happen together.
  - prompt: Your hips keep sinking. What should your arms do?
    options: [Bend and pull harder, Relax and hang, Stay straight and press]
    correctIndex: 2
    reason: A straight-arm press draws your hips up towards your hands.
