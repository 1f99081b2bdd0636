name: Pullover
japaneseName: 逆上がり
japaneseReading: さかあがり
taskGroup: backward-hip-circles
position: 3
stage: elementary-5-6
preparatorySkillIds: [bar-assisted-pullover, bar-tuck-chin-hang]
explanation: >-
  Hold the bar with bent arms and step one foot just past it. Swing your other leg up and back over
  your head, like an overhead kick in football. Your arms have one job: they keep you close, so that
  your hips can meet the bar. Once your legs are over, their weight carries you round like a
  see-saw. Turn your wrists on top of the bar and lift your chest to finish on straight arms.
keyPoints:
  - text: Step under the bar with your elbows bent.
    keyframe: step under bar
  - text: Kick up and back over your head.
    keyframe: pull
  - text: Pull your hips to the bar with your chin in.
    keyframe: hips to bar
  - text: Turn your wrists over, then lift your chest.
    keyframe: turn wrists
feelCues: [Kick over my head, Tummy glued to the bar, 'Step, kick, pull']
commonMistakes:
  - symptom: Your arms go straight and your hips drop away from the bar.
    correction: Squeeze your elbows to your sides and keep looking at your tummy.
    remedialSkillId: bar-tuck-chin-hang
  - symptom: Your legs fly forward and come straight back down.
    correction: Step closer under the bar and aim your kick at the ceiling behind you.
    remedialSkillId: bar-assisted-pullover
safetyNote: Wrap your thumbs round the bar, use a mat, and hold on until your feet are down.
requiresInstructor: true
quiz:
  - prompt: What do your elbows do as you kick?
    options: [Go straight, Stay bent, Open out wide]
    correctIndex: 1
    reason: Bent elbows keep your body close to the bar.
  - prompt: Where does your stepping foot go?
    options: [Far behind the bar, Out to one side, Just past the bar]
    correctIndex: 2
    reason: From there your push sends your hips up, not away.
  - prompt: Which way do you kick?
    options: [Up and back, Straight ahead, Out to the side]
    correctIndex: 0
    reason: A kick over your head starts you turning backwards.
  - prompt: Which part of you meets the bar?
    options: [Your knees, Your chest, Your hips]
    correctIndex: 2
    reason: Your body folds at the hips and turns round them.
  - prompt: Where do you look on the way up?
    options: [At your tummy, At the wall behind, At the floor]
    correctIndex: 0
    reason: Throwing your head back arches you away from the bar.
  - prompt: How do you hold the bar?
    options: [With fingertips only, With thumbs round it, With your wrists crossed]
    correctIndex: 1
    reason: Your thumbs stop your hands from slipping off.
  - prompt: What carries you round once your hips are on the bar?
    options: [The weight of your legs, A big shake of your head, Letting go with one hand]
    correctIndex: 0
    reason: As your legs go down, your chest comes up like a see-saw.
  - prompt: What do your wrists do near the end?
    options: [Hang under the bar, Turn on top of the bar, Slide apart along the bar]
    correctIndex: 1
    reason: With your wrists on top you can press down and rise.
  - prompt: Your hips keep dropping away. What should you change?
    options: [Lean your head back, Start further away, Keep your elbows in]
    correctIndex: 2
    reason: Elbows close to your sides hold your hips near the bar.
  - prompt: How do you finish?
    options: [Hanging by your knees, Up on straight arms, Sitting on the bar]
    correctIndex: 1
    reason: A pullover ends in a tall front support.
