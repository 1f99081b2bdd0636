name: Straddle forward roll
japaneseName: 開脚前転
japaneseReading: かいきゃくぜんてん
taskGroup: forward-rolls
position: 3
stage: elementary-5-6
preparatorySkillIds: [mat-forward-roll, mat-incline-straddle-forward-roll]
explanation: >-
  On a flat mat you have to make your own speed. Push hard with your feet and send straight legs
  over the top in one big circle. Keep them together for as long as you dare, then open them just
  before your heels touch. At the same moment, put your hands down between your thighs and dive
  your chest forward. When your shoulders get in front of your hands, your hips become light and
  you can press up to stand with your feet wide apart.
keyPoints:
  - text: Push off strongly to send your hips high.
    keyframe: hips high
  - text: Swing straight legs over the top together.
    keyframe: legs together
  - text: Split your legs just before your heels land.
    keyframe: legs open
  - text: Push between your thighs with your shoulders past your hands.
    keyframe: push
  - text: Rise on wide, straight legs.
    keyframe: finish
feelCues: ['Wait, wait, wide!', Heels and hands together, Nose past my fingers]
commonMistakes:
  - symptom: You get stuck sitting with your legs apart.
    correction: Get your hands down as your heels land, and keep your chest travelling forward.
    remedialSkillId: mat-incline-straddle-forward-roll
  - symptom: Your legs drift apart at the start and the roll slows down.
    correction: Squeeze your ankles together until you see your toes pass overhead.
    remedialSkillId: mat-forward-roll
  - symptom: You bend your knees to get up.
    correction: Make the straddle wider and lean further, so straight legs can do the job.
    remedialSkillId: mat-pike-rock-and-roll
safetyNote: Warm up the insides of your legs first, and use a mat wide enough for both heels.
requiresInstructor: true
quiz:
  - prompt: When do your legs split apart?
    options: [As you push off, While your head is on the mat, Just before your heels land]
    correctIndex: 2
    reason: A late split saves your speed for standing up.
  - prompt: Where do your hands go for the second push?
    options: [Between your thighs, Outside your knees, Behind your hips]
    correctIndex: 0
    reason: From the middle they can lift your hips up and forward.
  - prompt: Where are your shoulders as you press up?
    options: [Behind your hips, Past your hands, Above your hips]
    correctIndex: 1
    reason: Shoulders in front take the weight off your bottom.
  - prompt: What are your knees like as you rise?
    options: [Straight, A little bent, Tucked]
    correctIndex: 0
    reason: Long legs work like poles that you tip up onto.
  - prompt: You keep ending up sitting. What should you try?
    options: [Opening your legs sooner, Looking up, Pushing sooner]
    correctIndex: 2
    reason: An early push catches the speed of the roll before it fades.
