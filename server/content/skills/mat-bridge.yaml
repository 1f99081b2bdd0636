name: Bridge
japaneseName: ブリッジ
japaneseReading: ぶりっじ
taskGroup: support-and-inversion-drills
position: 11
stage: elementary-1-2
explanation: >-
  Lie on your back and bring your heels near your bottom. Put your palms beside your ears, with
  your fingers pointing at your shoulders. Now push with your arms and legs together, so your tummy
  rises and your head leaves the mat. Straighten your elbows and look down between your hands. A
  real bridge is strong because it curves evenly from end to end, and so are you. Keep breathing
  while you hold it. Then tuck your chin and sink slowly onto your shoulders.
keyPoints:
  - text: Set your palms by your ears, fingers towards your shoulders.
    keyframe: palms by ears
  - text: Press through your hands and feet at the same time.
    keyframe: push
  - text: Straighten your arms and look towards your hands.
    keyframe: bridge
  - text: Bring your chin in and lower yourself slowly.
    keyframe: lower
feelCues: [A boat could sail under me, Four strong pillars, Stretch in my armpits]
commonMistakes:
  - symptom: Your hips go up but your head stays on the mat.
    correction: Move your hands closer to your shoulders and point your elbows upwards before pushing.
    remedialSkillId: mat-seal-walk
safetyNote: >-
  Never rest your weight on your head. Warm up first, let a coach help lift your shoulders, and
  stop if your back hurts.
requiresInstructor: true
quiz:
  - prompt: Which way do your fingers point before you push up?
    options: [Away from your body, Outwards, At your shoulders]
    correctIndex: 2
    reason: That way round, your arms can push you straight up.
  - prompt: What touches the mat at the top?
    options: [Head and feet, Hands and feet, 'Head, hands and feet']
    correctIndex: 1
    reason: Your head hangs free, so your neck carries nothing.
  - prompt: What do you do before coming down?
    options: [Tuck your chin, Lift one hand, Look sideways]
    correctIndex: 0
    reason: With your chin in, your shoulders land instead of your head.
