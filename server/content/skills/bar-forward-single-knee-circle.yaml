name: Forward single-knee circle
japaneseName: 前方片膝掛け回転
japaneseReading: ぜんぽうかたひざかけかいてん
taskGroup: forward-leg-circles
position: 2
stage: elementary-3-4
preparatorySkillIds: [bar-single-knee-swing-up, bar-single-knee-swing, bar-stride-support]
explanation: >-
  Start on top of the bar with one leg in front, and turn both hands round so that your palms face
  forwards. This is undergrip. Push down, lift your hips and clamp the bar behind your front knee.
  Now send your chest a long way forwards, as if you were peering over a wall. That wide fall
  gives you enough speed for the whole circle. Once you have passed underneath, pull in, slide
  your wrists round and sit up where you began.
keyPoints:
  - text: Turn your hands to undergrip before you start.
    keyframe: undergrip
  - text: Lift your hips and clamp the bar behind your knee.
    keyframe: lift hips
  - text: Reach your chest far forwards on long arms.
    keyframe: chest forward
  - text: Pull in and bring your wrists round to the top.
    keyframe: turn wrists
feelCues: [Peep over the wall, 'Big going down, small coming up', Heel squeezed to my seat]
commonMistakes:
  - symptom: You stop halfway up and swing back down.
    correction: Look ahead and keep your back long as you tip, instead of curling up.
    remedialSkillId: bar-single-knee-swing-up
  - symptom: The bar slips out of your knee and bumps along your leg.
    correction: Raise your hips first, and pull your heel towards your seat all the way round.
    remedialSkillId: bar-single-knee-swing
safetyNote: Ask your coach to check your undergrip every time, because an overgrip can peel off in this circle.
requiresInstructor: true
quiz:
  - prompt: Which way do your palms face at the start?
    options: [Backwards, Forwards, Inwards]
    correctIndex: 1
    reason: In undergrip the forward turn winds your hands onto the bar.
  - prompt: Why do you lift your hips first?
    options: [To lock the bar in your knee, To give your arms a short rest, To slow the circle down]
    correctIndex: 0
    reason: With high hips the bar sits deep in the bend of your knee.
  - prompt: What leads the way as you tip forwards?
    options: [Your forehead, Your hip, Your chest]
    correctIndex: 2
    reason: A chest that reaches out draws a wide, fast circle.
  - prompt: When do you pull yourself closer to the bar?
    options: [Before you start to tip, After you pass underneath, As your head goes down]
    correctIndex: 1
    reason: Getting smaller on the way up keeps your speed going.
  - prompt: The bar keeps sliding out of your knee. What helps?
    options: [Straightening that leg out, Looking down, Squeezing your heel in]
    correctIndex: 2
    reason: A tightly bent knee makes a hook that stays shut.
