name: Forward roll onto stacked mats
japaneseName: 重ねたマットでの前転
japaneseReading: かさねたまっとでのぜんてん
taskGroup: vault-drills
position: 9
stage: elementary-3-4
preparatorySkillIds: [mat-simple-forward-roll]
explanation: >-
  A pile of mats is higher than the floor but wider and softer than a box. Stand close and put
  your hands flat near the edge. Bend your knees and bounce from both feet, so that your hips go
  up above your head. Take your weight on your arms, look at your tummy and lower the back of your
  head. Roll down the middle of the pile and come up onto your feet. When that feels easy, your
  coach can add a mat.
keyPoints:
  - text: Put your hands flat near the edge of the pile.
    keyframe: hands on
  - text: Bounce until your hips are over your head.
    keyframe: hips high
  - text: Look at your tummy as you lower yourself.
    keyframe: back of head
  - text: Follow the middle line of the mats.
    keyframe: round back
feelCues: ['Boing, bottom up', Rolling onto a big bed, Straight down the road]
safetyNote: >-
  The pile must be neat and long enough for your whole roll. Your coach stays beside it to guide
  your hips.
requiresInstructor: true
quiz:
  - prompt: What is the bounce for?
    options: [Jumping onto your knees, Landing far, Lifting your hips]
    correctIndex: 2
    reason: The higher the pile, the higher your hips must go.
  - prompt: Where do you look as you lower yourself?
    options: [At the far wall, At your tummy, At your coach]
    correctIndex: 1
    reason: That tucks the top of your head out of the way.
  - prompt: Where do your hands start?
    options: [Flat near the edge, Far along the pile, On the floor]
    correctIndex: 0
    reason: Close hands let your hips rise right over them.
