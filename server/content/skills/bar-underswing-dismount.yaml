name: Underswing dismount
japaneseName: 棒下振り出し下り
japaneseReading: ぼうしたふりだしおり
taskGroup: backward-hip-circles
position: 7
stage: secondary
preparatorySkillIds: [bar-back-hip-circle, bar-cast-turn-dismount]
explanation: >-
  Make a small cast, then drop your shoulders back on straight arms. Keep your thighs near the
  bar, so that your toes point at the ceiling as you swing underneath. Now shoot your feet up and
  forward, as if over a high rope, and throw the bar away behind your head. That throw lifts your
  chest and turns you upright. Fly in a long, stretched shape and land on both feet well in front
  of the bar.
keyPoints:
  - text: Drop your shoulders back, keeping your arms long.
    keyframe: shoulders back
  - text: Swing under with your legs close to the bar.
    keyframe: thighs close
  - text: Shoot your toes up and forward.
    keyframe: shoot
  - text: Stretch right out, then throw the bar behind you.
    keyframe: release
  - text: Bring your chest up and sink into the landing.
    keyframe: land
feelCues: [Toes over the rope, 'Drop, shoot, fly', Throw the bar away]
commonMistakes:
  - symptom: Your hips sink and your feet skim the mat.
    correction: Hold your tummy tight and keep your legs by the bar until you have passed under it.
    remedialSkillId: bar-back-hip-circle
  - symptom: You land leaning back and sit down.
    correction: Hold on until your arms are beside your ears, then push the bar away firmly.
    remedialSkillId: bar-long-hang-swing
safetyNote: Letting go early can drop you on your back. Use a long, soft landing mat, with your coach ready to support your shoulders.
requiresInstructor: true
quiz:
  - prompt: What are your arms like as you drop back?
    options: [Bent tightly, 'One bent, one straight', Straight]
    correctIndex: 2
    reason: Long arms give you a big, smooth swing.
  - prompt: Where are your legs as you pass underneath?
    options: [Close to the bar, Hanging near the mat, Wide apart]
    correctIndex: 0
    reason: From there they can shoot upwards instead of along the floor.
  - prompt: Which way do you aim your toes?
    options: [Up and forward, Straight down at the mat, Backwards]
    correctIndex: 0
    reason: Aiming high gives you time to come upright.
  - prompt: When do your hands leave the bar?
    options:
      [When your shoulders drop, When your body is stretched out, When you are right under it]
    correctIndex: 1
    reason: By then your swing is carrying you up and away.
  - prompt: What brings your chest up for the landing?
    options: [Pulling your knees to your chin, Throwing the bar back, Looking behind]
    correctIndex: 1
    reason: Pushing the bar behind you tips your top half forward.
