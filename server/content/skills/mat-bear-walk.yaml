name: Bear walk
japaneseName: くま歩き
japaneseReading: くまあるき
taskGroup: support-and-inversion-drills
position: 2
stage: elementary-1-2
explanation: >-
  Put your hands flat on the mat and lift your bottom high, so your knees are off the ground. Now
  plod forward like a big bear. Move one hand together with the opposite foot, then swap. With your
  hips up, some of your weight slides onto your arms, and each arm takes a turn at holding you.
  That builds the strength you will need for rolls and handstands. Spread your fingers like claws
  and peep ahead to see where you are going.
keyPoints:
  - text: Start on flat hands with your bottom higher than your head.
    keyframe: step 0
  - text: Move one hand and the opposite foot together.
    keyframe: lift 1
  - text: Lean on each straight arm as it lands.
    keyframe: step 3
  - text: Keep your knees off the mat all the way.
    keyframe: lift 5
feelCues: [Heavy paws, Tail in the air, 'Plod, plod, plod']
commonMistakes:
  - symptom: Your hips drop until you are nearly crawling.
    correction: Take shorter steps with your hands and straighten your legs a little.
safetyNote: Leave a big gap behind the bear in front, so no heel can catch your face.
requiresInstructor: false
quiz:
  - prompt: Which part of you is highest in a bear walk?
    options: [Your bottom, Your head, Your shoulders]
    correctIndex: 0
    reason: High hips put weight onto your arms.
  - prompt: Your right hand steps. What steps with it?
    options: [Your left hand, Nothing else at all, Your left foot]
    correctIndex: 2
    reason: Opposite corners moving together keep you steady.
  - prompt: How do your paws land?
    options: [On fingertips, Flat, As fists]
    correctIndex: 1
    reason: A whole palm spreads the load and protects your fingers.
