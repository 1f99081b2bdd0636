name: Pike forward roll down an incline
japaneseName: 易しい場での伸膝前転
japaneseReading: やさしいばでのしんしつぜんてん
taskGroup: forward-rolls
position: 5
stage: elementary-5-6
preparatorySkillIds: [mat-straddle-forward-roll]
explanation: >-
  Pike means folded at the hips with straight legs. In this roll your knees never bend to help you
  up, so the slope helps instead. Roll down with your legs long and stuck together. As your heels
  land on the low mat, throw your chest towards your knees and press on the slope beside your
  thighs. Stay folded while your hips rise. Only lift your head once your weight is over your
  feet, or you will sit straight back down.
keyPoints:
  - text: Straighten your knees as your feet leave the top.
    keyframe: back of head
  - text: Carry both legs over like one long stick.
    keyframe: legs together
  - text: Fold forward the moment your heels land.
    keyframe: heels land
  - text: Press on the slope beside your thighs.
    keyframe: push
  - text: Keep your nose near your knees until you are on your feet.
    keyframe: stay folded
feelCues: [Legs in one sock, Bow at the bottom, 'Hips up first, head last']
commonMistakes:
  - symptom: You begin to rise, then drop back onto the slope.
    correction: Keep looking at your shins and go on pressing until your fingers lift off.
    remedialSkillId: mat-incline-straddle-forward-roll
  - symptom: Your knees pop up at the bottom of the slope.
    correction: Tighten the fronts of your thighs and reach your heels far away.
    remedialSkillId: mat-pike-rock-and-roll
safetyNote: Ask your coach to fix the slope in place, with a soft mat at the bottom for your heels.
requiresInstructor: true
quiz:
  - prompt: What is a pike shape?
    options: [Knees hugged to your chest, Legs wide apart, Folded with straight legs]
    correctIndex: 2
    reason: In a pike only your hips bend.
  - prompt: Where do your hands press at the bottom?
    options: [Between your legs, Beside your thighs, Next to your heels]
    correctIndex: 1
    reason: Your legs are closed, so one hand goes on each side.
  - prompt: What does your chest do as your heels land?
    options: [Dives forward, Stays upright, Leans backwards]
    correctIndex: 0
    reason: A quick fold passes the speed of the roll to your upper body.
  - prompt: Which rises first as you stand?
    options: [Your head, Your arms, Your hips]
    correctIndex: 2
    reason: Lifting your head early tips you back onto the slope.
  - prompt: How do your legs travel down the slope?
    options: [Bent and together, Straight and together, Straight and apart]
    correctIndex: 1
    reason: Long, closed legs swing round with the most power.
